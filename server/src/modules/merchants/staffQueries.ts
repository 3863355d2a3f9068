import type { ManagedMerchant, StaffRole } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRows } from '../../infrastructure/database';

export async function selectStaffRole(
  database: Database,
  merchantId: string,
  userId: string,
): Promise<StaffRole | undefined> {
  const row = await queryOptionalRow<{ role: StaffRole }>(
    database,
    sql`SELECT role FROM merchant_staff WHERE merchant_id = ${merchantId} AND user_id = ${userId}`,
  );
  return row?.role;
}

export function selectManagedMerchants(database: Database, userId: string): Promise<ManagedMerchant[]> {
  return queryRows(
    database,
    sql`
    SELECT merchants.id, merchants.name, name_en, address, category_ids, services, currency, time_zone, role
    FROM merchant_staff JOIN merchants ON merchants.id = merchant_id JOIN cities ON cities.id = city_id
    WHERE user_id = ${userId} AND status = 'active' ORDER BY merchants.name, merchants.id`,
  );
}

/** An owner is also recorded on the merchant row. */
export async function upsertStaffMember(
  database: Database,
  merchantId: string,
  userId: string,
  role: StaffRole,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    WITH member AS (
      INSERT INTO merchant_staff (merchant_id, user_id, role) VALUES (${merchantId}, ${userId}, ${role})
      ON CONFLICT (merchant_id, user_id) DO UPDATE SET role = excluded.role RETURNING *)
    UPDATE merchants SET owner_user_id = member.user_id FROM member
    WHERE merchants.id = member.merchant_id AND member.role = 'owner'`,
  );
}

export function selectStaffMembers(
  database: Database,
  merchantId: string,
): Promise<{ userId: string; nickname: string; phone: string; role: StaffRole }[]> {
  return queryRows(
    database,
    sql`
    SELECT user_id, nickname, phone, role FROM merchant_staff JOIN users ON users.id = user_id
    WHERE merchant_id = ${merchantId} ORDER BY role, nickname`,
  );
}

/** The owner cannot be removed. */
export async function deleteStaffMember(database: Database, merchantId: string, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM merchant_staff WHERE merchant_id = ${merchantId} AND user_id = ${userId} AND role = 'staff'`,
  );
}
