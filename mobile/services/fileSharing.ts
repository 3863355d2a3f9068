import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  /** Opens the system's share sheet for a new file. */
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

export const nativeFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
