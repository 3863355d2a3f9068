import { timingSafeEqual } from 'node:crypto';
import { type ContentStatus, getMediaPath, type MediaVariant, type PhotoLink } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { computeHmac } from '../../infrastructure/crypto';
import type { Visibility } from './queries';

/** Expiry times are rounded up to this step, so that repeated responses hold the same, cacheable URL. */
const EXPIRY_STEP_MS = 5 * 60_000;
const MIN_VALIDITY_MS = 10 * 60_000;

export interface UrlSignature {
  /** Epoch milliseconds. */
  expires: string;
  signature: string;
}

function computeSignature(context: ServerContext, mediaId: string, expires: string): string {
  return computeHmac(context.config.authSecret, `media:${mediaId}:${expires}`);
}

export function isSignatureValid(
  context: ServerContext,
  mediaId: string,
  { expires, signature }: UrlSignature,
): boolean {
  const expected = Buffer.from(computeSignature(context, mediaId, expires));
  const received = Buffer.from(signature);
  return (
    received.length === expected.length &&
    timingSafeEqual(received, expected) &&
    Number(expires) > context.clock.now().getTime()
  );
}

export function getContentVisibility(status: ContentStatus): Visibility {
  return status === 'published' ? 'public' : 'private';
}

/** The URL of private media grants access to it, so only its author or an admin may receive one. */
export function buildMediaUrl(
  context: ServerContext,
  mediaId: string,
  variant: MediaVariant,
  visibility: Visibility,
): string {
  const url = context.config.publicUrl + getMediaPath(mediaId, variant);
  if (visibility === 'public') {
    return url;
  }
  const earliestExpiryMs = context.clock.now().getTime() + MIN_VALIDITY_MS;
  const expires = String(Math.ceil(earliestExpiryMs / EXPIRY_STEP_MS) * EXPIRY_STEP_MS);
  return `${url}?expires=${expires}&signature=${computeSignature(context, mediaId, expires)}`;
}

export function buildPhotoLink(context: ServerContext, mediaId: string, visibility: Visibility): PhotoLink {
  return {
    id: mediaId,
    url: buildMediaUrl(context, mediaId, 'full', visibility),
    thumbnailUrl: buildMediaUrl(context, mediaId, 'thumbnail', visibility),
  };
}
