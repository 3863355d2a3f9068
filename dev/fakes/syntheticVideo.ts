import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const FRAME_RATE = 30;

/** Five seconds of a generated colour gradient: H.264 with a silent AAC track and a location tag. */
export function readSampleClip(): Promise<Buffer> {
  return readFile(new URL('../seed/data/clip.mp4', import.meta.url));
}

/** An MP4 file that repeats the first frame of the sample clip. Padding brings its frames to `payloadSize` bytes. */
export async function buildSyntheticVideo(durationSeconds: number, payloadSize = 0): Promise<Buffer<ArrayBuffer>> {
  const input = new Input({ source: new BufferSource(await readSampleClip()), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  const firstPacket = track && (await new EncodedPacketSink(track).getFirstPacket());
  if (!firstPacket || !decoderConfig) {
    throw new Error('The sample clip has no video frame');
  }
  const frameCount = durationSeconds * FRAME_RATE;
  const frame = new Uint8Array(Math.max(firstPacket.byteLength, Math.floor(payloadSize / frameCount)));
  frame.set(firstPacket.data);

  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  await output.start();
  for (let index = 0; index < frameCount; index += 1) {
    await source.add(new EncodedPacket(frame, 'key', index / FRAME_RATE, 1 / FRAME_RATE), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
