import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { server } from './server';

/** A library whose user picks one photo, or a video with these properties. */
export function createFakeMedia({ durationMs = 5000, videoBytes = undefined } = {}) {
  const files = new Map();

  function addFile(bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    files.set(uri, bytes);
    return uri;
  }

  async function addPhoto() {
    return addFile(await server.createImage().toBuffer());
  }

  return {
    pickPhotos: async () => [await addPhoto()],
    pickVideo: async () => ({ uri: addFile(videoBytes ?? (await server.readSampleClip())), durationMs }),
    createPoster: addPhoto,
    getFileSize: async (uri) => files.get(uri).length,
    readFileChunk: async (uri, offset, length) =>
      new Uint8Array(files.get(uri).subarray(offset, offset + length)).buffer,
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
  };
}
