import type { Translations } from '../translations';
import { admin } from './admin';
import { bookingConsole } from './bookingConsole';
import { bookings } from './bookings';
import { checkout } from './checkout';
import { cities } from './cities';
import { common } from './common';
import { deals } from './deals';
import { errors } from './errors';
import { home } from './home';
import { hoursInput } from './hoursInput';
import { lifeTools } from './lifeTools';
import { map } from './map';
import { me } from './me';
import { merchant } from './merchant';
import { merchantConsole } from './merchantConsole';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { payment } from './payment';
import { queue } from './queue';
import { recommendations } from './recommendations';
import { reviews } from './reviews';
import { scan } from './scan';
import { search } from './search';
import { signIn } from './signIn';
import { validation } from './validation';
import { vouchers } from './vouchers';
import { wallet } from './wallet';

export const zhCN: Translations = {
  admin,
  bookingConsole,
  bookings,
  checkout,
  cities,
  common,
  deals,
  errors,
  home,
  hoursInput,
  lifeTools,
  map,
  me,
  merchant,
  merchantConsole,
  moderation,
  notifications,
  payment,
  queue,
  recommendations,
  reviews,
  scan,
  search,
  signIn,
  validation,
  vouchers,
  wallet,
};
