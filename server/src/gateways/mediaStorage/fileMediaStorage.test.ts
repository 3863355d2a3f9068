import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { getTestServer } from '../../../testing/testServer';
import { createFileMediaStorage } from './fileMediaStorage';

function createStorage() {
  return createFileMediaStorage(getTestServer().mediaDirectory);
}

it('continues an upload that another instance started', async () => {
  const mediaId = randomUUID();
  await createStorage().writeUploadChunk(mediaId, 0, Readable.from('abc'));
  const storage = createStorage();

  await storage.writeUploadChunk(mediaId, await storage.getUploadSize(mediaId), Readable.from('def'));

  expect(await readFile(storage.getUploadPath(mediaId), 'utf8')).toBe('abcdef');
});

it('leaves no file when writing a variant fails', async () => {
  const [storage, mediaId] = [createStorage(), randomUUID()];

  const writing = storage.writeVariant(mediaId, 'full', async (outputPath) => {
    await writeFile(outputPath, 'partial');
    throw new Error('encoder failed');
  });

  await expect(writing).rejects.toThrow('encoder failed');
  expect(await readdir(path.dirname(storage.getVariantPath(mediaId, 'full')))).toEqual([]);
});
