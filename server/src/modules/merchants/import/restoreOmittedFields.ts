import type { Database } from '../../../infrastructure/database';
import type { MerchantProfile } from '../merchantProfile';
import { selectOptionalFields } from '../profileQueries';

/** An existing merchant keeps its dishes, and the value of each optional column that is not in `columns`. */
export async function restoreOmittedFields(
  database: Database,
  profiles: MerchantProfile[],
  columns: string[],
): Promise<MerchantProfile[]> {
  const externalIds = profiles.map((profile) => profile.externalId);
  const storedRows = await selectOptionalFields(database, externalIds);
  const storedRowsByExternalId = new Map(storedRows.map((row) => [row.externalId, row]));
  return profiles.map((profile) => {
    const stored = { ...profile, ...storedRowsByExternalId.get(profile.externalId) };
    const getSource = (column: string) => (columns.includes(column) ? profile : stored);
    return {
      ...profile,
      nameEn: getSource('name_en').nameEn,
      tags: getSource('tags').tags,
      address: getSource('address').address,
      district: getSource('district').district,
      phone: getSource('phone').phone,
      hours: getSource('opening_hours').hours,
      dishes: stored.dishes,
    };
  });
}
