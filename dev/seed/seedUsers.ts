import type { Actor, ServerContext } from '@tandian/server/infrastructure/context';
import { authenticateUser, createSession } from '@tandian/server/modules/accounts/sessionService';
import { ensureUser, grantAdmin } from '@tandian/server/modules/accounts/userService';
import { TEST_PHONES } from './testAccounts';

const CUSTOMER_NICKNAMES = [
  '爱吃辣的阿岚',
  'Marta K.',
  '周末不宅家',
  'Daniel Wu',
  '小笼包鉴定员',
  'Priya',
  '梧桐区散步',
  '阿哲',
  '一颗糯米',
  'Tom B.',
  '橙子妈妈',
  '夜宵研究所',
];

export async function createDemoUser(context: ServerContext, phone: string, nickname: string): Promise<Actor> {
  const { accessToken } = await createSession(context, await ensureUser(context, phone, nickname));
  return authenticateUser(context, accessToken);
}

export async function seedUsers(context: ServerContext) {
  const admin = await createDemoUser(context, TEST_PHONES.admin, '探店编辑部');
  await grantAdmin(context.pool, TEST_PHONES.admin, context.clock.now());
  return {
    admin: { ...admin, isAdmin: true },
    consumer: await createDemoUser(context, TEST_PHONES.consumer, 'Lin Xia'),
    owner: await createDemoUser(context, TEST_PHONES.owner, 'Chef Luo'),
    customers: await Promise.all(
      CUSTOMER_NICKNAMES.map((nickname, index) =>
        createDemoUser(context, `+861990001${String(index).padStart(4, '0')}`, nickname),
      ),
    ),
  };
}
