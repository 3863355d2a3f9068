import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Writes `contentsByName` to a new directory, passes it to `operation`, then removes it. */
export async function runWithTemporaryFiles(contentsByName, operation) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tandian-test-'));
  try {
    for (const [name, content] of Object.entries(contentsByName)) {
      await writeFile(path.join(directory, name), content);
    }
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
