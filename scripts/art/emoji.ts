import {icons as emojiSet} from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

/** Emoji have transparent margins, so the raster starts larger than the result. */
const OVERSAMPLING_FACTOR = 1.4;
const CONTRAST_GAIN = [1.14, 1.14, 1.14, 1];
const CONTRAST_OFFSET = [-10, -10, -10, 0];

/** Returns a trimmed PNG of the Fluent Emoji `name`, to be scaled to `size` pixels. */
export async function rasterizeEmoji(
  name: string,
  size: number,
): Promise<Buffer> {
  const icon = emojiSet.icons[name];
  if (!icon) {
    throw new Error(`Fluent Emoji has no icon with name=${name}`);
  }
  const rasterSize = Math.round(size * OVERSAMPLING_FACTOR);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${rasterSize}" height="${rasterSize}" viewBox="0 0 32 32">${icon.body}</svg>`;
  const raster = await sharp(Buffer.from(svg)).png().toBuffer();
  return sharp(raster)
    .trim({threshold: 8})
    .linear(CONTRAST_GAIN, CONTRAST_OFFSET)
    .png()
    .toBuffer();
}
