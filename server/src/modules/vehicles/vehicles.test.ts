import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createVehicle, failNextViolationLookup, VEHICLE_INPUT } from '../../../testing/discovery';
import { countSuccesses, readBody, readErrorCode, runConcurrently } from '../../../testing/http';

async function fetchVehicles(user) {
  return (await readBody(user.get('/me/vehicles'))).items;
}

it.each([
  ['粤BAA1234', '粤BAA1234'],
  ['沪a·12345', '沪A12345'],
  ['A12345', 'A12345'],
  ['京Ａ １２３４学', '京A1234学'],
])('normalizes the plate %s to %s', async (plate, expectedPlate) => {
  expect(await createVehicle(await createUser(), { plate })).toMatchObject({ plate: expectedPlate });
});

it.each([{ plate: '沪A123' }, { plate: '沪AO1234' }, { engineSuffix: '12345' }, { engineSuffix: '12345&' }])(
  'rejects %o',
  async (overrides) => {
    const user = await createUser();

    expect(await readErrorCode(user.post('/me/vehicles', { ...VEHICLE_INPUT, ...overrides }))).toBe('invalid_input');
  },
);

it('corrects the engine suffix when a plate is added again', async () => {
  const user = await createUser();
  await createVehicle(user);

  await createVehicle(user, { engineSuffix: 'ab0001' });

  expect(await fetchVehicles(user)).toMatchObject([{ engineSuffix: 'AB0001' }]);
});

it('allows five vehicles, under concurrency too', async () => {
  const user = await createUser();

  const responses = await runConcurrently(7, (index) =>
    user.post('/me/vehicles', { ...VEHICLE_INPUT, plate: `A1234${index}` }),
  );

  expect(countSuccesses(responses)).toBe(5);
});

it("does not delete another user's vehicle", async () => {
  const user = await createUser();
  const vehicle = await createVehicle(user);

  await (await createUser()).delete(`/me/vehicles/${vehicle.id}`);

  expect(await fetchVehicles(user)).toHaveLength(1);
});

it('returns a bare array with the fine in yuan', async () => {
  const user = await createUser();

  expect(await readBody(user.get('/violations', VEHICLE_INPUT))).toEqual([
    {
      plate: 'A12345',
      time: '2024-05-01T09:30:00Z',
      place: 'Ring Rd',
      reason: 'Speeding',
      fine: 200,
      points: 3,
      handled: false,
    },
  ]);
});

it('keeps the last result and its time when the source fails', async () => {
  const user = await createUser();
  await createVehicle(user);
  await user.get('/violations', VEHICLE_INPUT);
  const [{ checkedAt }] = await fetchVehicles(user);
  failNextViolationLookup();

  expect(await readErrorCode(user.get('/violations', VEHICLE_INPUT))).toBe('violation_source_unavailable');
  expect(await fetchVehicles(user)).toMatchObject([{ checkedAt, violations: [{ fine: 200 }] }]);
});

it('allows 20 lookups an hour', async () => {
  const user = await createUser();

  expect(countSuccesses(await runConcurrently(21, () => user.get('/violations', VEHICLE_INPUT)))).toBe(20);
});
