import type { MediaService } from './mediaService';

export const nativeMedia: MediaService = {};
