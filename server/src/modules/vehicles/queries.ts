import type { Vehicle, VehicleInput, Violation } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryRow, queryRows } from '../../infrastructure/database';

type OwnedVehicle = VehicleInput & { userId: string };

export function selectVehicles(database: Database, userId: string): Promise<Vehicle[]> {
  return queryRows(database, sql`SELECT * FROM vehicles WHERE user_id = ${userId} ORDER BY created_at, id`);
}

/** Adding a plate again corrects its engine suffix. */
export function upsertVehicle(
  database: Database,
  { userId, plate, engineSuffix }: OwnedVehicle,
  now: Date,
): Promise<Vehicle> {
  return queryRow(
    database,
    sql`
    INSERT INTO vehicles (user_id, plate, engine_suffix, created_at)
    VALUES (${userId}, ${plate}, ${engineSuffix}, ${now})
    ON CONFLICT (user_id, plate) DO UPDATE SET engine_suffix = excluded.engine_suffix RETURNING *`,
  );
}

export async function deleteVehicle(database: Database, userId: string, vehicleId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM vehicles WHERE id = ${vehicleId} AND user_id = ${userId}`);
}

/** Stores nothing unless the user has added the vehicle. */
export async function updateLastLookup(
  database: Database,
  { userId, plate, engineSuffix }: OwnedVehicle,
  violations: Violation[],
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE vehicles SET violations = ${JSON.stringify(violations)}, checked_at = ${now}
    WHERE user_id = ${userId} AND plate = ${plate} AND engine_suffix = ${engineSuffix}`,
  );
}
