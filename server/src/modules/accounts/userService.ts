import { getMediaPath, maskPhone, type ProfileUpdate, type User } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { computeHmac, generateCode } from '../../infrastructure/crypto';
import { type Database, runInTransaction } from '../../infrastructure/database';
import { getCity } from '../cities/service';
import { replaceAttachedMedia } from '../media/service';
import { markUserAdmin, selectUser, updateUser, upsertUser } from './userQueries';

/** Nicknames are public, so the default one contains no part of the phone number. */
function generateNickname(): string {
  return `探友${generateCode(5)}`;
}

export function getAuthSubject(context: ServerContext, phone: string): string {
  return computeHmac(context.config.authSecret, `phone:${phone}`);
}

/** Returns the id of the user with this E.164 number, who is created if absent. */
export function ensureUser(context: ServerContext, phone: string, nickname = generateNickname()): Promise<string> {
  return upsertUser(
    context.pool,
    { phone, authSubject: getAuthSubject(context, phone), nickname },
    context.clock.now(),
  );
}

export async function grantAdmin(database: Database, phone: string, now: Date): Promise<void> {
  const userId = await upsertUser(database, { phone, authSubject: null, nickname: generateNickname() }, now);
  await markUserAdmin(database, userId);
}

export async function getProfile(context: ServerContext, userId: string): Promise<User> {
  const user = await selectUser(context.pool, userId);
  const avatarUrl = user.avatarMediaId && context.config.publicUrl + getMediaPath(user.avatarMediaId, 'thumbnail');
  return { ...user, avatarUrl, phoneMasked: maskPhone(user.phone) };
}

export async function updateProfile(context: ServerContext, userId: string, update: ProfileUpdate): Promise<User> {
  if (update.cityId !== undefined) {
    await getCity(context.pool, update.cityId);
  }
  await runInTransaction(context.pool, async (client) => {
    if (update.avatarMediaId !== undefined) {
      await replaceAttachedMedia(client, {
        entityId: userId,
        userId,
        mediaIds: [update.avatarMediaId],
        visibility: 'public',
      });
    }
    await updateUser(client, userId, update);
  });
  return getProfile(context, userId);
}
