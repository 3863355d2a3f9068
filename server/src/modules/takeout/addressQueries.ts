import type { Address } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRows } from '../../infrastructure/database';

/** Newest first. */
export function selectAddresses(database: Database, userId: string): Promise<Address[]> {
  return queryRows(
    database,
    sql`
    SELECT id, text, contact_name, contact_phone, json_build_object('lat', lat, 'lng', lng) AS pin
    FROM addresses WHERE user_id = ${userId} ORDER BY sort_index DESC`,
  );
}

export async function upsertAddress(database: Database, userId: string, address: Address): Promise<void> {
  const { id, text, contactName, contactPhone, pin } = address;
  await executeStatement(
    database,
    sql`
    INSERT INTO addresses (id, user_id, text, contact_name, contact_phone, lat, lng)
    VALUES (${id}, ${userId}, ${text}, ${contactName}, ${contactPhone}, ${pin.lat}, ${pin.lng})
    ON CONFLICT (id) DO UPDATE SET text = excluded.text, contact_name = excluded.contact_name,
      contact_phone = excluded.contact_phone, lat = excluded.lat, lng = excluded.lng`,
  );
}

export async function deleteAddress(database: Database, userId: string, addressId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM addresses WHERE id = ${addressId} AND user_id = ${userId}`);
}

/** Deletes the address, contact and note from each of the user's orders. */
export async function eraseTakeoutPersonalData(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE orders SET details = details - 'recipient' WHERE user_id = ${userId} AND type = 'takeout'`,
  );
}
