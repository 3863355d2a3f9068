import { expect, it } from 'vitest';
import { createAdmin } from '../../../testing/accounts';
import { fetchRanking, putRanking } from '../../../testing/discovery';
import { readBody, readErrorCode } from '../../../testing/http';
import { CITY_IDS, createMerchant, fetchMerchant } from '../../../testing/merchants';
import { queryDatabase } from '../../../testing/testServer';

it('ranks by score, and gives equal scores one rank', async () => {
  const { id: merchantId } = await createMerchant();

  await putRanking([80, 95.5, 95.5].map((score) => ({ merchantId, score })));

  expect((await fetchRanking()).entries).toMatchObject([
    { rank: 1, score: 95.5 },
    { rank: 1, score: 95.5 },
    { rank: 3, score: 80 },
  ]);
});

it('replaces the entries when saved again', async () => {
  const { id: merchantId } = await createMerchant();
  await putRanking([{ merchantId, personLabel: 'Kevin' }]);

  await putRanking([{ merchantId, personLabel: 'Mia' }]);

  expect((await fetchRanking()).entries).toMatchObject([{ personLabel: 'Mia' }]);
});

it('shows a designer on the merchant page', async () => {
  const { id: merchantId } = await createMerchant();

  await putRanking([{ merchantId, score: 92.4, stars: 4 }], 'designer');

  expect((await fetchMerchant(merchantId)).rankedPeople).toMatchObject([{ kind: 'designer', score: 92.4, stars: 4 }]);
});

it('leaves out the people of a closed merchant', async () => {
  await putRanking([{ merchantId: (await createMerchant()).id }]);

  await queryDatabase(`UPDATE merchants SET status = 'closed'`);

  expect((await fetchRanking()).entries).toEqual([]);
});

it('rejects a merchant of another city', async () => {
  const { id: merchantId } = await createMerchant({ cityId: CITY_IDS.kyoto });

  expect(await readErrorCode(putRanking([{ merchantId }]))).toBe('invalid_input');
});

it('deletes a ranking', async () => {
  await putRanking([{ merchantId: (await createMerchant()).id }]);

  await readBody((await createAdmin()).delete(`/admin/rankings/${CITY_IDS.shanghai}/stylist`));

  expect(await fetchRanking()).toBeNull();
});
