import type { FileSharing } from '@/services/fileSharing';

/** Downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
