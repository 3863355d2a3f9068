import { addDays, addMinutes, type HallInput, toInstant, toLocalDate } from '@tandian/contracts';
import { createShowtime } from '@tandian/server/modules/films/schedulingService';
import { saveFilm, saveHall } from '@tandian/server/modules/films/setupService';
import { getMerchant, setMerchantService } from '@tandian/server/modules/merchants/service';
import { createFullPriceOrder } from './createFullPriceOrder';
import { getCyclicItem, getSeededMerchant, type SeedContext } from './seedContext';
import { SHOWCASE_MERCHANT_NAME } from './testAccounts';

const DAY_COUNT = 5;
const START_TIMES = ['13:00', '15:40', '18:20', '21:00'];

const FILMS = [
  {
    title: '末班轮渡 The Last Ferry Home',
    genre: '剧情 Drama',
    durationMinutes: 112,
    picture: '⛴',
    synopsis: 'Two strangers miss the same boat and walk the river until dawn.',
  },
  {
    title: '第九轨道 Ninth Orbit',
    genre: '科幻 Sci-fi',
    durationMinutes: 138,
    picture: '🚀',
    synopsis: 'A repair crew finds a station that was never launched.',
  },
  {
    title: '饺子侦探 Detective Dumpling',
    genre: '动画 Animation',
    durationMinutes: 94,
    picture: '🥟',
    synopsis: 'Someone has stolen the vinegar, and New Year is tomorrow.',
  },
  {
    title: '灯笼巷七号 No. 7 Lantern Lane',
    genre: '悬疑 Mystery',
    durationMinutes: 121,
    picture: '🏮',
    synopsis: 'Every neighbour remembers the tenant. No two describe the same man.',
  },
];

function repeatRow(row: string, rowCount: number): string[] {
  return Array.from({ length: rowCount }, () => row);
}

const CINEMAS: { name: string; filmCount: number; halls: HallInput[] }[] = [
  {
    name: 'Galaxy Picture House',
    filmCount: 4,
    halls: [
      { name: '巨幕厅 Grand', layout: repeatRow('SSSSSS.SSSSSSSSSSSSSSSS.SSSSSS', 20) },
      { name: '2号厅 Hall 2', layout: repeatRow('SS.SSSSSSSS.SS', 8) },
    ],
  },
  { name: 'Lane Art Cinema', filmCount: 2, halls: [{ name: '1号厅 Hall 1', layout: repeatRow('SSSS.SSSS', 7) }] },
  { name: SHOWCASE_MERCHANT_NAME, filmCount: 2, halls: [{ name: '阁楼 Loft', layout: repeatRow('SSS.SSS', 4) }] },
];

/** Returns the showtimes of the first hall, earliest first. */
async function seedCinema(
  seed: SeedContext,
  { name, filmCount, halls }: (typeof CINEMAS)[number],
): Promise<{ id: string }[]> {
  const { server } = seed;
  const { id: merchantId, owner } = getSeededMerchant(seed, name);
  await setMerchantService(server, merchantId, 'film', true);
  const films = await Promise.all(
    FILMS.slice(0, filmCount).map(async ({ picture, ...film }) =>
      saveFilm(server, owner.id, { merchantId }, { ...film, mediaId: await seed.getPhoto(picture) }),
    ),
  );

  const { timeZone } = await getMerchant(server.pool, merchantId);
  const now = server.clock.now();
  const startInstants = Array.from({ length: DAY_COUNT }, (_value, index) => addDays(toLocalDate(now, timeZone), index))
    .flatMap((date) => START_TIMES.map((time) => toInstant(date, time, timeZone)))
    .filter((instant) => instant > addMinutes(now, 30));

  const showtimes = [];
  for (const [hallIndex, hallInput] of halls.entries()) {
    const hall = await saveHall(server, { merchantId }, hallInput);
    for (const [index, instant] of startInstants.entries()) {
      const filmId = getCyclicItem(films, index + hallIndex).id;
      const price = getCyclicItem([5800, 4500, 5200], index);
      showtimes.push(
        await createShowtime(server, merchantId, { filmId, hallId: hall.id, startsAt: instant.toISOString(), price }),
      );
    }
  }
  return showtimes.slice(0, startInstants.length);
}

export async function seedFilms(seed: SeedContext): Promise<void> {
  const schedules = await Promise.all(CINEMAS.map((cinema) => seedCinema(seed, cinema)));
  for (const [index, showtimes] of schedules.entries()) {
    const showtimeId = getCyclicItem(showtimes, 0).id;
    await createFullPriceOrder(seed, getCyclicItem(seed.customers, index), {
      type: 'film',
      showtimeId,
      seats: ['C4', 'C5', 'C6'],
    });
  }
  const grandHallShowtimes = getCyclicItem(schedules, 0);
  const nextDayShowtime = getCyclicItem(grandHallShowtimes, START_TIMES.length);
  await createFullPriceOrder(seed, seed.consumer, {
    type: 'film',
    showtimeId: nextDayShowtime.id,
    seats: ['F14', 'F15'],
  });
}
