import type { Translations } from '../translations';

export const addresses: Translations['addresses'] = {
  title: '收货地址',
  add: '新增地址',
  create: '新增地址',
  edit: '编辑地址',
  choose: '选择收货地址',
  emptyTitle: '送到哪里？',
  emptyMessage: '保存地址后，每次下单都能直接使用。',
  text: '详细地址',
  textPlaceholder: '街道、楼栋、门牌号',
  contactName: '联系人',
  contactPhone: '手机号',
  deleteMessage: '已下的订单仍会送到这个地址。',
};
