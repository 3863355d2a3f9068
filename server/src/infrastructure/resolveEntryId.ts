import { randomUUID } from 'node:crypto';
import { ApiError, requireFound } from './apiError';

/**
 * Returns the id under which to save an entry of a bounded collection: `editedId`, which must be among `entries`,
 * or else a new id while there are fewer than `limit` entries.
 */
export function resolveEntryId(entries: { id: string }[], editedId: string | undefined, limit: number): string {
  if (editedId) {
    return requireFound(
      entries.find(({ id }) => id === editedId),
      `id ${editedId}`,
    ).id;
  }
  if (entries.length >= limit) {
    throw new ApiError('entry_limit_exceeded', `the collection has reached its limit of ${limit} entries`, { limit });
  }
  return randomUUID();
}
