import { MAX_VIDEO_SIZE, UPLOAD_CHUNK_SIZE } from '@tandian/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './support/actions';
import { createFakeMedia } from './support/fakeMedia';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

async function openMerchantScreen(screenName, media) {
  const [user, merchant] = [await server.createUser(), await server.createMerchant()];
  return {
    user,
    merchant,
    ...(await renderApp(`/merchants/${merchant.id}/${screenName}`, { user, services: { media } })),
  };
}

/** Fails the first read at `failingOffset`, and returns the offsets of all reads as they occur. */
function interruptUpload(media, failingOffset) {
  const { readFileChunk } = media;
  const offsets = [];
  media.readFileChunk = (uri, offset, length) => {
    const isFailure = offset === failingOffset && !offsets.includes(offset);
    offsets.push(offset);
    return isFailure ? Promise.reject(new Error('read failed')) : readFileChunk(uri, offset, length);
  };
  return offsets;
}

async function waitForPhotoUpload() {
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await waitFor(() => expect(screen.queryAllByLabelText(/^(Uploading|Retry upload)/).length).toBe(0));
}

describe('photos', () => {
  async function writeReviewWithFailedPhoto() {
    const media = createFakeMedia();
    interruptUpload(media, 0);
    const app = await openMerchantScreen('write-review', media);
    await pressControl('radio', 'Overall: 4 out of 5 stars');
    await fillField('Your review', 'Great noodles here!!');
    await pressButton('Add photos');
    await screen.findByRole('button', { name: 'Retry upload' });
    return app;
  }

  async function submitReview({ merchant, user }) {
    await waitForPhotoUpload();
    await pressButton('Post review');
    await screen.findByText('Pending');
    return (await server.fetchMerchant(merchant.id, user)).ownReview;
  }

  it('refuses to post a review whose photo is not uploaded', async () => {
    await writeReviewWithFailedPhoto();

    await pressButton('Post review');

    expect(await screen.findByText(/^Some photos haven’t uploaded yet/)).toBeOnTheScreen();
  });

  it('posts the photo after a retry', async () => {
    const app = await writeReviewWithFailedPhoto();

    await pressButton('Retry upload');

    expect((await submitReview(app)).photoUrls).toHaveLength(1);
  });

  it('keeps the draft and its photo across a restart', async () => {
    const app = await writeReviewWithFailedPhoto();

    app.restartApp();

    expect(await submitReview(app)).toMatchObject({
      stars: 4,
      text: 'Great noodles here!!',
      photoUrls: [expect.any(String)],
    });
  });

  it("publishes a deal's photo", async () => {
    const { id, merchant } = await server.createDeal();
    await renderApp(`/console/${merchant.id}/deals/${id}`, { user: merchant.owner });

    await pressButton('Add photo');
    await waitForPhotoUpload();
    await pressButton('Save');

    await waitFor(async () => expect(await server.fetchMediaStatus((await server.fetchDeal(id)).mediaId)).toBe(200));
  });
});

describe('videos', () => {
  async function submitVideo() {
    await pressButton('Choose a video');
    await screen.findByRole('button', { name: 'Play video' });
    await pressButton('Post video');
  }

  it('posts a video of 60,000 ms as pending', async () => {
    await openMerchantScreen('upload-video', createFakeMedia({ durationMs: 60_000 }));

    await submitVideo();

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it.each([
    ['61,000 ms', { durationMs: 61_000 }, 'Videos can be up to 60 seconds long.'],
    ['more than 100 MB', { videoBytes: { length: MAX_VIDEO_SIZE + 1 } }, 'Videos can be up to 100 MB.'],
  ])('refuses %s without creating an upload', async (_label, video, expectedMessage) => {
    await openMerchantScreen('upload-video', createFakeMedia(video));

    await pressButton('Choose a video');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await server.queryDatabase('SELECT id FROM media')).toHaveLength(0);
  });

  it('resumes from the stored offset after a restart', async () => {
    const media = createFakeMedia({ videoBytes: await server.buildSyntheticVideo(2, 1.5 * UPLOAD_CHUNK_SIZE) });
    const readOffsets = interruptUpload(media, UPLOAD_CHUNK_SIZE);
    const { restartApp } = await openMerchantScreen('upload-video', media);
    await submitVideo();
    await screen.findByRole('button', { name: 'Retry upload' });
    const earlierReadCount = readOffsets.length;

    restartApp();
    await pressButton('Post video');

    await screen.findByText('Pending');
    expect(readOffsets.slice(earlierReadCount)).toEqual([UPLOAD_CHUNK_SIZE]);
  });

  it('plays a video from the merchant page', async () => {
    const { merchantId, url } = await server.createPublishedVideo(await server.createMerchant());
    await renderApp(`/merchants/${merchantId}`);

    await pressButton(/The open kitchen/);

    expect(await screen.findByTestId('video-player')).toHaveProp('url', url);
  });
});
