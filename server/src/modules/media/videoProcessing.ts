import { MAX_VIDEO_SECONDS, MAX_VIDEO_SIZE } from '@tandian/contracts';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import type { MediaStorage } from '../../gateways/mediaStorage/mediaStorage';
import { ApiError } from '../../infrastructure/apiError';

/** An encoder pads the audio track, so a 60-second recording is slightly longer. */
const DURATION_TOLERANCE_SECONDS = 0.25;
/** Above 60 seconds at 240 frames a second, with audio. */
const MAX_PACKET_COUNT = 25_000;
const BUFFER_SIZE = 1024 * 1024;

/** Measures the packets, because a header can state any duration. The limits bound the cost of copying them. */
async function measureDuration(tracks: InputTrack[]): Promise<number> {
  let durationSeconds = 0;
  let packetCount = 0;
  let totalSize = 0;
  for (const track of tracks) {
    for await (const packet of new EncodedPacketSink(track).packets(undefined, undefined, { metadataOnly: true })) {
      durationSeconds = Math.max(durationSeconds, packet.timestamp + packet.duration);
      packetCount += 1;
      totalSize += packet.byteLength;
      if (durationSeconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
        throw new ApiError('video_too_long', `the video is longer than ${MAX_VIDEO_SECONDS} seconds`);
      }
      if (packetCount > MAX_PACKET_COUNT || totalSize > MAX_VIDEO_SIZE) {
        throw new ApiError('media_invalid', `the video exceeds ${MAX_PACKET_COUNT} packets or ${MAX_VIDEO_SIZE} bytes`);
      }
    }
  }
  if (packetCount === 0) {
    throw new ApiError('media_invalid', 'the video has no packets');
  }
  return durationSeconds;
}

/** Copies the primary video and audio tracks. Tags and other tracks, which can hold a location, are omitted. */
async function remuxVideo(input: Input, outputPath: string): Promise<void> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new FilePathTarget(outputPath, { chunked: false }),
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      copy: { mode: 'forced' },
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
      throw new ApiError('media_invalid', 'the file has no video track with a supported codec');
    }
    await conversion.execute();
  } catch (error) {
    // The target holds its file open from its construction.
    await output.cancel();
    throw error;
  }
}

/** Validates the upload, writes it as an MP4 file without metadata, and returns its duration in whole seconds. */
export async function writeVideoVariant(storage: MediaStorage, mediaId: string): Promise<number> {
  const source = new FilePathSource(storage.getUploadPath(mediaId), { maxCacheSize: BUFFER_SIZE });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const durationSeconds = await measureDuration(await input.getTracks());
    await storage.writeVariant(mediaId, 'full', (outputPath) => remuxVideo(input, outputPath));
    return Math.max(1, Math.round(durationSeconds));
  } catch (error) {
    // A failed system call, such as a write to a full disk, is not a defect of the file.
    if (error instanceof ApiError || (error instanceof Error && 'syscall' in error)) {
      throw error;
    }
    throw new ApiError('media_invalid', 'the file must be an MP4 or QuickTime video');
  } finally {
    input.dispose();
  }
}
