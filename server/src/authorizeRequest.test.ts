import { randomUUID } from 'node:crypto';
import { allEndpoints, PATH_PARAMETER_PATTERN } from '@tandian/contracts';
import { expect, it } from 'vitest';
import { createAdmin, createUser } from '../testing/accounts';
import { guest } from '../testing/http';
import { createClaimedMerchant, createStaff } from '../testing/merchants';

const CALLERS = [
  { role: 'a guest', expectedAccess: ['public'], createCaller: () => guest },
  { role: 'a consumer', expectedAccess: ['public', 'user'], createCaller: () => createUser() },
  {
    role: "another merchant's owner",
    expectedAccess: ['public', 'user'],
    createCaller: async () => (await createClaimedMerchant()).owner,
  },
  {
    role: "another merchant's staff",
    expectedAccess: ['public', 'user'],
    createCaller: async () => createStaff(await createClaimedMerchant()),
  },
  { role: 'staff', expectedAccess: ['public', 'user', 'staff'], createCaller: (merchant) => createStaff(merchant) },
  {
    role: 'the owner',
    expectedAccess: ['public', 'user', 'staff', 'owner'],
    createCaller: (merchant) => merchant.owner,
  },
  { role: 'an admin', expectedAccess: ['public', 'user', 'admin'], createCaller: () => createAdmin() },
];

it.each(CALLERS)('refuses $role at every endpoint beyond $expectedAccess', async ({ expectedAccess, createCaller }) => {
  const merchant = await createClaimedMerchant();
  const caller = await createCaller(merchant);
  const restrictedEndpoints = allEndpoints.filter(([, { access }]) => !expectedAccess.includes(access));
  const admittedNames = [];

  for (const [name, { method, path }] of restrictedEndpoints) {
    const { status } = await caller[method](
      path.replace(':merchantId', merchant.id).replace(PATH_PARAMETER_PATTERN, randomUUID()),
    );
    if (status !== 401 && status !== 403) {
      admittedNames.push(name);
    }
  }

  expect(restrictedEndpoints).not.toHaveLength(0);
  expect(admittedNames).toEqual([]);
});

it('declares every endpoint under /admin as admin-only', () => {
  expect(allEndpoints.filter(([, { path, access }]) => path.startsWith('/admin') && access !== 'admin')).toEqual([]);
});
