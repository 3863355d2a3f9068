import type { Translations } from '../translations';

export const memberships: Translations['memberships'] = {
  title: '会员卡',
  heading: '成为',
  headingAccent: '会员',
  join: '免费加入',
  pointsRule: '在本店每完成 1 元消费，获得 1 积分。',
  points_other: '{{count}} 积分',
  progress: '升级进度',
  toNextLevel: '再得 {{pointCount}} 分升级为{{level}}',
  topLevel: '已是最高等级',
  levels: '等级与权益',
  qrCode: '会员二维码',
  showCode: '向店员出示即可享受权益。',
  empty: '还没有会员卡',
  emptyHint: '在商户页点击“会员”即可免费加入。',
  code: '会员码',
  lookUp: '查询',
  editor: {
    hint: '会员从第 1 级开始，每消费 1 元得 1 积分。',
    level: '第 {{position}} 级',
    name: '名称',
    minPoints: '所需积分',
    benefits: '权益',
    add: '添加等级',
  },
  lookupHint: '扫描顾客的会员码，或输入二维码下方的 8 位字符。',
};
