import type { Translations } from '../translations';

export const merchantProfile: Translations['merchantProfile'] = {
  newIn: '在{{cityName}}添加商户',
  name: '名称',
  nameEn: '英文名（选填）',
  categories: '分类（最多 5 个）',
  address: '地址',
  district: '所在区',
  phone: '联系电话',
  photos: '店铺照片',
  photosHint: '第一张为封面。',
  listedSpend: '人均消费',
  listedSpendHint: '有三条评价填写消费后，改为显示评价中的人均。',
  tags: '搜索关键词',
  tagsHint: '用逗号分隔。',
  dishes: '招牌菜',
  dishName: '菜名',
  dishPhoto: '照片（选填）',
  addDish: '添加菜品',
  removeDish: '移除菜品',
  showHours: '显示营业时间',
  showHoursHint: '预约、外卖和“营业中”筛选都需要营业时间。',
};
