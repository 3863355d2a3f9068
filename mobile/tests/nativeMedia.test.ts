import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { nativeMedia } from '@/services/media/nativeMedia';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function mockManipulator() {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///output.${format}` }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('re-encodes a HEIC photo as JPEG', async () => {
  mockManipulator();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///input.heic', width: 400, height: 300 }] });

  expect(await nativeMedia.pickPhotos(9)).toEqual(['file:///output.jpeg']);
});

it('limits the longer edge of a photo', async () => {
  const { resize } = mockManipulator();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///input.jpeg', width: 3000, height: 4000 }] });

  await nativeMedia.pickPhotos(1);

  expect(resize).toHaveBeenCalledWith({ height: 2048 });
});

it('returns no video when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMedia.pickVideo()).toBeNull();
});

it('saves the first frame as the poster', async () => {
  mockManipulator();
  const frame = { actualTime: 0 };
  createVideoPlayer.mockReturnValue({
    replaceAsync: jest.fn(),
    generateThumbnailsAsync: async () => [frame],
    release: jest.fn(),
  });

  await nativeMedia.createPoster('file:///input.mp4');

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
});

it('returns a buffer with only the requested bytes', async () => {
  const bytes = Uint8Array.of(0, 1, 2, 3, 4);
  const handle = {
    offset: 0,
    readBytes: (length) => bytes.subarray(handle.offset, handle.offset + length),
    close: jest.fn(),
  };
  File.mockImplementation(() => ({ open: () => handle }));

  expect([...new Uint8Array(await nativeMedia.readFileChunk('file:///input.mp4', 2, 2))]).toEqual([2, 3]);
});
