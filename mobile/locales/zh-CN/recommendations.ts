import type { Translations } from '../translations';

export const recommendations: Translations['recommendations'] = {
  heading: '为你',
  headingAccent: '推荐',
  emptyHint: '先逛几家店，我们就能为你推荐更多。',
  title: '为你推荐',
  tryDish: '推荐{{dish}}',
  walkIn: '直接到店',
  reasons: {
    ordered: '因为你在{{name}}消费过',
    booked: '因为你预约过{{name}}',
    saved: '因为你收藏了{{name}}',
    reviewed: '因为你给过{{name}}好评',
    viewed: '因为你看过{{name}}',
  },
  dismiss: '对{{name}}不感兴趣',
  dismissed: '已标记不感兴趣，不再推荐',
  switchedOff: '个性化推荐已关闭。',
  unavailable: '暂时无法加载推荐。',
  reload: '重新加载',
  settings: {
    title: '个性化设置',
    switch: '个性化推荐',
    switchHint: '根据我的使用记录推荐商户',
    viewed: '最近浏览',
    dismissals: '不感兴趣',
    merchantCount_other: '{{count}} 家商户',
    restore: '恢复推荐',
    heading: '推荐',
    headingAccent: '如何产生',
    explanation:
      '我们根据你消费、预约、收藏、浏览或好评过的商户，推荐喜好相近的人常去的地方，并优先展示附近正在营业的商户。',
    privacy: '浏览记录只保存在这台手机上，仅在获取推荐时发送。医院预约不会用于推荐。',
  },
};
