import sharp from 'sharp';
import {rasterizeEmoji} from './emoji';
import {
  formatImageMap,
  formatUnionType,
  writeImageIndex,
  writeOutput,
} from './output';

const SPRITE_DIRECTORY = 'assets/sprites';

/** The largest sprite on screen is 144 points, at a pixel ratio of 3. */
const SPRITE_SIZE = 432;

const SPRITE_NAMES = [
  'backhand-index-pointing-up',
  'bell',
  'books',
  'calendar',
  'chart-increasing',
  'cloud',
  'crown',
  'envelope',
  'fire',
  'hammer-and-wrench',
  'hourglass-done',
  'key',
  'locked',
  'magnifying-glass-tilted-left',
  'package',
  'satellite-antenna',
  'seedling',
  'shopping-bags',
  'sports-medal',
  'triangular-flag',
  'trophy',
  'warning',
];

async function writeSprite(name: string): Promise<void> {
  const image = await sharp(await rasterizeEmoji(name, SPRITE_SIZE))
    .resize(SPRITE_SIZE, SPRITE_SIZE, {fit: 'inside'})
    .webp({quality: 86, smartSubsample: true})
    .toBuffer();
  await writeOutput(`${SPRITE_DIRECTORY}/${name}.webp`, image);
}

export async function writeSprites(): Promise<void> {
  await Promise.all(SPRITE_NAMES.map(writeSprite));
  await writeImageIndex(
    SPRITE_DIRECTORY,
    `export type SpriteName = ${formatUnionType(SPRITE_NAMES)};

    export const sprites: Record<SpriteName, ImageSourcePropType> = ${formatImageMap(SPRITE_NAMES)};`,
  );
}
