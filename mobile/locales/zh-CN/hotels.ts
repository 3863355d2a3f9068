import type { Translations } from '../translations';

export const hotels: Translations['hotels'] = {
  kinds: {
    nightly: '全日房',
    hourly: '钟点房',
  },
  nights: '入住晚数',
  nightCount_other: '共 {{count}} 晚',
  totalForNights_other: '{{count}} 晚总价',
  hourCount_other: '{{count}} 小时',
  roomsLeft_other: '剩 {{count}} 间',
  book: '预订',
  unavailable: '不可订',
  chooseArrival: '选择到店时间',
  empty: {
    nightly: '暂无在售房型',
    hourly: '暂无钟点房',
  },
  findOther: '看看其他酒店',
  guestName: '入住人姓名',
  guestNamePlaceholder: '与证件一致',
  guestPhone: '手机号',
  checkInNote: '到店出示券码和证件办理入住，超过取消时限不可退款。',
};
