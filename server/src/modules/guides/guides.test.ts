import { expect, it } from 'vitest';
import { createAdmin } from '../../../testing/accounts';
import { createGuide, postGuide, VENUE_INPUT } from '../../../testing/discovery';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import { CITY_IDS, createMerchant } from '../../../testing/merchants';
import { queryDatabase } from '../../../testing/testServer';

async function createWeddingGuide(overrides = {}) {
  const merchant = await createMerchant();
  return createGuide({ entries: [{ merchantId: merchant.id, venue: VENUE_INPUT }], ...overrides });
}

async function fetchGuides(query = {}) {
  return (await readBody(guest.get('/guides', query))).items;
}

async function fetchEntries(query) {
  return (await readBody(guest.get('/guide-entries', { cityId: CITY_IDS.shanghai, ...query }))).items;
}

it('hides a draft from guests', async () => {
  const draft = await createWeddingGuide({ isPublished: false });

  expect(await readErrorCode(guest.get(`/guides/${draft.id}`))).toBe('not_found');
  expect(await fetchGuides()).toEqual([]);
  expect(await fetchEntries({ section: 'wedding' })).toEqual([]);
});

it('shows a draft to an admin', async () => {
  const draft = await createWeddingGuide({ isPublished: false });
  const admin = await createAdmin();

  expect(await readBody(admin.get(`/guides/${draft.id}`))).toMatchObject({ entries: [{ venue: VENUE_INPUT }] });
});

it('lists a draft once it is published', async () => {
  const draft = await createWeddingGuide({ isPublished: false });

  await readBody((await createAdmin()).put(`/admin/guides/${draft.id}`, { ...draft, isPublished: true }));

  expect(await fetchGuides()).toMatchObject([{ id: draft.id }]);
});

it('compares a venue once, with its latest analysis', async () => {
  const {
    entries: [entry],
  } = await createWeddingGuide();

  await createGuide({ entries: [{ ...entry, venue: { ...VENUE_INPUT, tableCapacity: 40 } }] });

  expect(await fetchEntries({ section: 'wedding' })).toMatchObject([{ venue: { tableCapacity: 40 } }]);
});

it.each([
  [{ minAge: 0, maxAge: 2 }, 0],
  [{ minAge: 6, maxAge: 11 }, 1],
  [{ minAge: 7 }, 0],
  [{ setting: 'indoor' }, 1],
  [{ setting: 'outdoor' }, 0],
])('filters an indoor activity for ages 3 to 6 by %o', async (filter, expectedCount) => {
  const activity = { minAge: 3, maxAge: 6, setting: 'indoor' };
  await createGuide({ section: 'family', entries: [{ merchantId: (await createMerchant()).id, activity }] });

  expect(await fetchEntries({ section: 'family', ...filter })).toHaveLength(expectedCount);
});

it("lists a country's guides", async () => {
  const merchant = await createMerchant({ cityId: CITY_IDS.kyoto });
  await createGuide({ section: 'overseas', cityId: CITY_IDS.kyoto, entries: [{ merchantId: merchant.id }] });
  await createWeddingGuide();

  expect(await fetchGuides({ countryCode: 'JP' })).toMatchObject([{ cityName: 'Kyoto' }]);
});

it.each([
  ['a wedding entry without a venue', 'wedding', [{}]],
  ['a reversed age range', 'family', [{ activity: { minAge: 6, maxAge: 3, setting: 'indoor' } }]],
  ['a repeated merchant', 'overseas', [{}, {}]],
  ['publication without entries', 'overseas', []],
])('rejects %s', async (_label, section, entries) => {
  const { id: merchantId } = await createMerchant();

  const request = postGuide({ section, entries: entries.map((entry) => ({ ...entry, merchantId })) });

  expect(await readErrorCode(request)).toBe('invalid_input');
});

it('audits the creation and deletion of a guide', async () => {
  const { id, title } = await createWeddingGuide();

  await readBody((await createAdmin()).delete(`/admin/guides/${id}`));

  expect(
    await queryDatabase('SELECT action, details FROM audit_records WHERE subject_id = $1 ORDER BY action', [id]),
  ).toEqual([
    { action: 'guide_deleted', details: { title } },
    { action: 'guide_saved', details: { title } },
  ]);
});
