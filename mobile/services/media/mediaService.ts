import type { ComponentType } from 'react';

export interface PickedVideo {
  uri: string;
  /** Null when the platform does not report it. */
  durationMs: number | null;
}

export interface VideoPlayerProps {
  url: string;
  onFirstFrame: () => void;
  onError: () => void;
}

/** Each `uri` is unique, and names a local file that outlasts a restart unless the system clears the app's cache. */
export interface MediaService {
  /** Returns the URIs of re-encoded JPEG files, or none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns null when the user cancels. */
  pickVideo(): Promise<PickedVideo | null>;
  /** Returns the URI of a JPEG file with the first frame. */
  createPoster(videoUri: string): Promise<string>;
  getFileSize(uri: string): Promise<number>;
  readFileChunk(uri: string, offset: number, length: number): Promise<ArrayBuffer>;
  /** Fills its parent, and plays while it is mounted. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
