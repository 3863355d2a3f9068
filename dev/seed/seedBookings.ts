import {
  addDays,
  type Booking,
  bookingInputSchema,
  type BookingResourceInput,
  type CategoryId,
  type OpeningHours,
  toInstant,
  toLocalDate,
} from '@tandian/contracts';
import { createBooking, decideBooking } from '@tandian/server/modules/bookings/service';
import { upsertBookingSettings } from '@tandian/server/modules/bookings/setupQueries';
import { createResource } from '@tandian/server/modules/bookings/setupService';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import { getCyclicItem, getSeededMerchant, runMinutesAgo, type SeedContext } from './seedContext';

const TIME_ZONE = 'Asia/Shanghai';
const BOOKABLE_CATEGORIES: CategoryId[] = [
  'food',
  'bar',
  'hair',
  'nails',
  'beauty',
  'spa',
  'karaoke',
  'escape_room',
  'pets',
  'wedding',
  'hospital',
];
const CLINIC_INTERVALS = [
  { open: '08:00', close: '11:30' },
  { open: '13:30', close: '16:30' },
];

/** Monday is index 0. */
function buildClinicHours(...weekdayIndexes: number[]): OpeningHours {
  return {
    weekly: Array.from({ length: 7 }, (_value, index) => (weekdayIndexes.includes(index) ? CLINIC_INTERVALS : [])),
    closedDates: [],
  };
}

const RESOURCES: Partial<
  Record<CategoryId, (Pick<BookingResourceInput, 'name' | 'title'> & Partial<BookingResourceInput>)[]>
> = {
  hair: [
    { name: '阿杰 Jay', title: '创意总监 Creative director' },
    { name: '小满 Mandy', title: '染发师 Colourist' },
    { name: '林凯 Kai', title: '高级发型师 Senior stylist' },
  ],
  nails: [
    { name: '悠悠 Yoyo', title: '手绘美甲 Nail artist' },
    { name: '安安 Ann', title: '手足护理 Manicurist' },
  ],
  hospital: [
    {
      department: '内科 Internal medicine',
      name: '陈立 Chen Li',
      title: '主任医师 Chief physician',
      hours: buildClinicHours(0, 2, 4),
    },
    {
      department: '内科 Internal medicine',
      name: '普通门诊 General clinic',
      title: '当日值班医生 Doctor on duty',
      hours: buildClinicHours(0, 1, 2, 3, 4, 5, 6),
      capacity: 4,
    },
    {
      department: '儿科 Paediatrics',
      name: '周敏 Zhou Min',
      title: '副主任医师 Associate chief physician',
      hours: buildClinicHours(1, 3, 5),
    },
    {
      department: '口腔科 Dentistry',
      name: '许文 Xu Wen',
      title: '主治医师 Attending dentist',
      hours: buildClinicHours(0, 1, 3, 6),
    },
    {
      department: '皮肤科 Dermatology',
      name: '沈悦 Shen Yue',
      title: '主治医师 Attending physician',
      hours: buildClinicHours(2, 4, 5),
    },
  ],
};

async function enableBookings({ server, merchants }: SeedContext): Promise<void> {
  for (const { id, categoryId } of merchants.filter((merchant) => BOOKABLE_CATEGORIES.includes(merchant.categoryId))) {
    await setMerchantService(server, id, 'booking', true);
    const resources = RESOURCES[categoryId];
    if (resources) {
      await upsertBookingSettings(server.pool, id, {
        slotMinutes: categoryId === 'hospital' ? 30 : 60,
        capacity: 2,
        horizonDays: 14,
        isAutoConfirmed: true,
      });
      for (const resource of resources) {
        await createResource(server, id, { department: '', hours: null, capacity: 1, isListed: true, ...resource });
      }
    }
  }
}

export async function seedBookings(seed: SeedContext): Promise<void> {
  const { server, consumer, customers } = seed;
  await enableBookings(seed);
  const merchantId = getSeededMerchant(seed, 'Pepper House').id;
  await createResource(server, merchantId, {
    name: '包间 Private room',
    title: '8–12人 Seats 8 to 12',
    department: '',
    hours: null,
    capacity: 1,
    isListed: false,
  });
  const tomorrow = addDays(toLocalDate(server.clock.now(), TIME_ZONE), 1);

  function requestTable(userId: string, time: string, partySize: number, note: string): Promise<Booking> {
    const slotStart = toInstant(tomorrow, time, TIME_ZONE).toISOString();
    return createBooking(server, userId, merchantId, bookingInputSchema.parse({ slotStart, partySize, note }));
  }

  await runMinutesAgo(seed, 200, async () => {
    const booking = await requestTable(consumer.id, '19:00', 2, '');
    await decideBooking(server, merchantId, booking.id, { status: 'declined' });
  });
  await runMinutesAgo(seed, 180, async () => {
    const booking = await requestTable(consumer.id, '18:30', 2, '少辣 Mild, please');
    await decideBooking(server, merchantId, booking.id, { status: 'confirmed' });
  });
  await requestTable(getCyclicItem(customers, 0).id, '19:30', 4, '靠窗，一把宝宝椅 Window seat, one high chair');
  await requestTable(getCyclicItem(customers, 1).id, '12:00', 8, '');
}
