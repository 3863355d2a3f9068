import { MAX_VIDEO_SECONDS, MAX_VIDEO_SIZE } from '@tandian/contracts';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { RequestError } from '@/http/requestError';
import { useDeviceServices } from '@/services/deviceServices';

/** `duration` is in seconds. */
export const selectedVideoSchema = z.object({
  uri: z.string(),
  duration: z.number().nullable(),
  posterUri: z.string().nullable(),
});
type SelectedVideo = z.infer<typeof selectedVideoSchema>;

function throwUnreadableFile(error: unknown): never {
  throw new RequestError('media_invalid', `the picker could not read the file: ${String(error)}`);
}

/** The variable is the largest count of photos to pick. */
export function usePhotoPicker() {
  const { media } = useDeviceServices();
  return useMutation({
    mutationFn: (maxCount: number) => media.pickPhotos(maxCount).catch(throwUnreadableFile),
    meta: { keepsQueries: true },
  });
}

/** Applies the server's limits without a request. The result is null when the user cancels. */
export function useVideoPicker() {
  const { media } = useDeviceServices();

  async function selectVideo(): Promise<SelectedVideo | null> {
    const video = await media.pickVideo().catch(throwUnreadableFile);
    if (!video) {
      return null;
    }
    const duration = video.durationMs === null ? null : video.durationMs / 1000;
    if (duration !== null && duration > MAX_VIDEO_SECONDS) {
      throw new RequestError('video_too_long', `duration must be at most ${MAX_VIDEO_SECONDS}, received ${duration}`);
    }
    const size = await media.getFileSize(video.uri);
    if (size > MAX_VIDEO_SIZE) {
      throw new RequestError('payload_too_large', `size must be at most ${MAX_VIDEO_SIZE}, received ${size}`);
    }
    // The poster is optional, so a frame that this phone cannot decode does not prevent the upload.
    return { uri: video.uri, duration, posterUri: await media.createPoster(video.uri).catch(() => null) };
  }

  return useMutation({ mutationFn: selectVideo, meta: { isErrorHandled: true, keepsQueries: true } });
}
