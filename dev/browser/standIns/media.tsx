import type { MediaService, VideoPlayerProps } from '@/services/media/mediaService';

function pickFiles(accept: string, maxCount: number): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: maxCount > 1 });
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  // Seeking makes the browser decode a frame without playing.
  const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.01 });
  return new Promise((resolve, reject) => {
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('The browser cannot decode the video'));
  });
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function VideoPlayer({ url, onFirstFrame, onError }: VideoPlayerProps) {
  return (
    <video
      src={url}
      autoPlay
      controls
      onLoadedData={onFirstFrame}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

/** Object URLs end with the page, so a reload loses the files of a draft. */
export const browserMedia: MediaService = {
  pickPhotos: (maxCount) => pickFiles('image/jpeg,image/png,image/webp', maxCount),
  async pickVideo() {
    const [uri] = await pickFiles('video/mp4,video/quicktime', 1);
    return uri ? { uri, durationMs: (await loadVideo(uri)).duration * 1000 } : null;
  },
  async createPoster(videoUri) {
    const video = await loadVideo(videoUri);
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
  getFileSize: async (uri) => (await readBlob(uri)).size,
  readFileChunk: async (uri, offset, length) => (await readBlob(uri)).slice(offset, offset + length).arrayBuffer(),
  VideoPlayer,
};
