import type { Translations } from '../translations';

export const films: Translations['films'] = {
  title: '电影',
  heading: '正在',
  accent: '热映',
  emptyTitle: '{{city}}暂无在映影片',
  checkLater: '影院会陆续排片，请稍后再来。',
  browseCinemas: '按影院查找',
  duration: '{{minutes}} 分钟',
  fromPrice: '{{price}} 起',
  cinemaCount_other: '{{count}} 家影院',
  chooseCinema: '选择影院',
  nextShowtime: '最近场次：{{time}}',
  noShowtimes: '暂无可购场次',
  seatsLeft_other: '余 {{count}} 座',
  soldOut: '已满座',
  screen: '银幕',
  seatStates: {
    available: '可选',
    selected: '已选',
    taken: '已售',
  },
  seatLimit: '最多可选 {{limit}} 个座位',
  pricePerSeat: '{{price}}/座',
  continue: '确认选座',
  changeSeats: '重新选座',
  refundNote: '如影院取消场次，将自动全额退款。',
};
