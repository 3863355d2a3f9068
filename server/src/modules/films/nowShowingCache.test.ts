import { expect, it } from 'vitest';
import { createCinemaShowtime } from '../../../testing/films';
import { runConcurrently } from '../../../testing/http';
import { CITY_IDS } from '../../../testing/merchants';
import { advanceClock, getTestContext } from '../../../testing/testServer';
import { createNowShowingReader } from './nowShowingCache';

it.each([
  { initialCount: 1, minutes: 0, expectedCount: 2 },
  { initialCount: 10, minutes: 0, expectedCount: 10 },
  { initialCount: 10, minutes: 1, expectedCount: 11 },
])(
  'counts $expectedCount cinemas $minutes minutes after one is added to $initialCount',
  async ({ initialCount, minutes, expectedCount }) => {
    const readFilms = createNowShowingReader(getTestContext());
    await runConcurrently(initialCount, () => createCinemaShowtime());
    await readFilms(CITY_IDS.shanghai);
    await createCinemaShowtime();

    await advanceClock({ minutes });

    expect(await readFilms(CITY_IDS.shanghai)).toMatchObject([{ cinemaCount: expectedCount }]);
  },
);
