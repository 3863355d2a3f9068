import type { Translations } from '../translations';
import { addresses } from './addresses';
import { admin } from './admin';
import { blocks } from './blocks';
import { bookingConsole } from './bookingConsole';
import { bookings } from './bookings';
import { campaigns } from './campaigns';
import { checkout } from './checkout';
import { cities } from './cities';
import { claims } from './claims';
import { common } from './common';
import { deals } from './deals';
import { drafts } from './drafts';
import { errors } from './errors';
import { filmConsole } from './filmConsole';
import { films } from './films';
import { guides } from './guides';
import { home } from './home';
import { hotelConsole } from './hotelConsole';
import { hotels } from './hotels';
import { hoursInput } from './hoursInput';
import { legal } from './legal';
import { lifeTools } from './lifeTools';
import { map } from './map';
import { me } from './me';
import { media } from './media';
import { memberships } from './memberships';
import { merchant } from './merchant';
import { merchantConsole } from './merchantConsole';
import { merchantProfile } from './merchantProfile';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { orders } from './orders';
import { payment } from './payment';
import { permissions } from './permissions';
import { products } from './products';
import { promotions } from './promotions';
import { queue } from './queue';
import { rankings } from './rankings';
import { recommendations } from './recommendations';
import { redPackets } from './redPackets';
import { reports } from './reports';
import { reviews } from './reviews';
import { saves } from './saves';
import { scan } from './scan';
import { search } from './search';
import { signIn } from './signIn';
import { staff } from './staff';
import { statement } from './statement';
import { takeout } from './takeout';
import { takeoutConsole } from './takeoutConsole';
import { validation } from './validation';
import { vehicles } from './vehicles';
import { videos } from './videos';
import { vouchers } from './vouchers';
import { wallet } from './wallet';
import { watch } from './watch';

export const zhCN: Translations = {
  addresses,
  admin,
  blocks,
  bookingConsole,
  bookings,
  campaigns,
  checkout,
  cities,
  claims,
  common,
  deals,
  drafts,
  errors,
  filmConsole,
  films,
  guides,
  home,
  hotelConsole,
  hotels,
  hoursInput,
  legal,
  lifeTools,
  map,
  me,
  media,
  memberships,
  merchant,
  merchantConsole,
  merchantProfile,
  moderation,
  notifications,
  orders,
  payment,
  permissions,
  products,
  promotions,
  queue,
  rankings,
  recommendations,
  redPackets,
  reports,
  reviews,
  saves,
  scan,
  search,
  signIn,
  staff,
  statement,
  takeout,
  takeoutConsole,
  validation,
  vehicles,
  videos,
  vouchers,
  wallet,
  watch,
};
