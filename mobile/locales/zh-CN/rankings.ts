import type { Translations } from '../translations';

export const rankings: Translations['rankings'] = {
  title: '榜单',
  kinds: {
    stylist: '发型师',
    designer: '家装设计师',
  },
  ranks: {
    stylist: '发型师榜第 {{rank}} 名',
    designer: '设计师榜第 {{rank}} 名',
  },
  peopleHeading: '本店',
  peopleHeadingAccent: '上榜达人',
  rankedOn: '{{date}}评定',
  wholeCity: '全城',
  nearby: '附近',
  noMatch: '这个范围内暂时没有人上榜',
  showWholeCity: '查看全城',
  empty: '这座城市还没有这份榜单',
  browse: {
    stylist: '浏览美发店',
    designer: '浏览家装商户',
  },
  editor: {
    create: '新建榜单',
    chooseScope: '选择榜单类型和城市',
    empty: '还没有榜单',
    emptyHint: '每座城市可以有一份发型师榜和一份设计师榜。',
    criteria: '评选标准',
    criteriaHint: '显示在榜单上方，名次按评分排列。',
    rankedOn: '评定日期',
    entries: '上榜人员',
    addEntry: {
      stylist: '选择门店添加',
      designer: '选择工作室添加',
    },
    personLabel: '姓名',
    score: '评分（0–100）',
    specialty: '擅长（选填）',
    stars: '星级',
    delete: '删除榜单',
    deleteTitle: '删除这份榜单？',
    deleteMessage: '商户页上的上榜信息会一并删除，且无法恢复。',
  },
};
