import sharp from 'sharp';
import { buildSyntheticVideo, readSampleClip } from '../../dev/fakes/syntheticVideo';
import { createAdmin, createUser } from './accounts';
import { guest, readBody } from './http';

export { buildSyntheticVideo, readSampleClip };

/** A sharp pipeline for a JPEG of one colour. */
export function createImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

export function startUpload(user, bytes, kind = 'photo') {
  return readBody(user.post('/media', { kind, size: bytes.length }));
}

/** Sends `bytes` from `start` up to, but excluding, `end`. */
export function putChunk(user, upload, bytes, start = 0, end = bytes.length) {
  return user
    .put(new URL(upload.uploadUrl).pathname)
    .type('application/octet-stream')
    .set('Content-Range', `bytes ${start}-${end - 1}/${bytes.length}`)
    .send(bytes.subarray(start, end));
}

/** Returns the response to the only chunk. */
export async function putFile(user, bytes, kind = 'photo') {
  return putChunk(user, await startUpload(user, bytes, kind), bytes);
}

export async function uploadPhoto(user) {
  return readBody(putFile(user, await createImage().toBuffer()));
}

export async function uploadVideo(user) {
  return readBody(putFile(user, await readSampleClip(), 'video'));
}

export async function downloadBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

/** The HTTP status that someone who knows only the id receives. */
export async function fetchMediaStatus(mediaId) {
  return (await guest.get(`/media/${mediaId}/full`)).status;
}

export async function postVideo(user, merchant, overrides = {}) {
  const mediaId = overrides.mediaId ?? (await uploadVideo(user)).id;
  return user.post(`/merchants/${merchant.id}/videos`, { mediaId, caption: 'The open kitchen', ...overrides });
}

export async function postVideoDecision(video, decision = { status: 'published' }) {
  return (await createAdmin()).post(`/admin/videos/${video.id}/decision`, decision);
}

export async function createPublishedVideo(merchant, { author = undefined, ...overrides } = {}) {
  const user = author ?? (await createUser());
  const video = await readBody(postVideo(user, merchant, overrides));
  return { ...(await readBody(postVideoDecision(video))), author: user };
}
