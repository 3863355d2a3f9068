import { type Database, queryOptionalRow } from '@tandian/server/infrastructure/database';
import sql from 'sql-template-tag';

export const TEST_PHONES = { consumer: '+8613800000001', owner: '+8613800000002', admin: '+8613800000003' };

/** The test owner's restaurant, which has every service enabled. */
export const SHOWCASE_MERCHANT_NAME = 'Pepper House';

export function toDemoExternalId(nameEn: string): string {
  return `demo:${nameEn}`;
}

export async function getTestAccounts(database: Database) {
  const merchant = await queryOptionalRow<{ id: string }>(
    database,
    sql`SELECT id FROM merchants WHERE external_id = ${toDemoExternalId(SHOWCASE_MERCHANT_NAME)}`,
  );
  return {
    consumer: { phone: TEST_PHONES.consumer },
    owner: { phone: TEST_PHONES.owner, merchantId: merchant?.id },
    admin: { phone: TEST_PHONES.admin },
  };
}
