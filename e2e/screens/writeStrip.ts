import sharp from 'sharp';

const GAP = 32;
const CORNER_RADIUS = 44;
const BACKGROUND_COLOR = '#D9D2C7';

/** Writes PNG images of one size side by side, with rounded corners. */
export async function writeStrip(images: Buffer[], outputPath: string): Promise<void> {
  const { width, height } = await sharp(images[0]).metadata();
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const layers = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + images.length * (width + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .png({ palette: true })
    .toFile(outputPath);
}
