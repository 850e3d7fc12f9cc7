import {
  formatImageMap,
  formatUnionType,
  writeImageIndex,
  writeOutput,
} from './output';
import {renderScene} from './scene/renderScene';
import type {Scene} from './scene/types';

const SCENE_DIRECTORY = 'assets/scenes';

/** This category's palette is the nearest to the app's header gradient. */
const SHARED_STYLE = {
  category: 'law_and_government',
  hasDarkDisc: false,
} as const;

/** Illustrations for a feed that has no card to show. */
const FEED_SCENES: Scene[] = [
  {
    ...SHARED_STYLE,
    artKey: 'caughtUp',
    primarySprite: 'hourglass-not-done',
    foregroundSprites: ['books', 'hot-beverage'],
    backgroundSprites: ['star', 'crescent-moon'],
    layoutIndex: 0,
  },
  {
    ...SHARED_STYLE,
    artKey: 'bankExhausted',
    primarySprite: 'trophy',
    foregroundSprites: ['books', 'party-popper'],
    backgroundSprites: ['glowing-star', 'graduation-cap'],
    layoutIndex: 0,
  },
  {
    ...SHARED_STYLE,
    artKey: 'offline',
    primarySprite: 'satellite-antenna',
    foregroundSprites: ['hot-beverage', 'hourglass-done'],
    backgroundSprites: ['cloud', 'crescent-moon'],
    layoutIndex: 1,
  },
];

export async function writeFeedScenes(): Promise<void> {
  for (const scene of FEED_SCENES) {
    await writeOutput(
      `${SCENE_DIRECTORY}/${scene.artKey}.webp`,
      await renderScene(scene),
    );
  }
  const names = FEED_SCENES.map(scene => scene.artKey);
  await writeImageIndex(
    SCENE_DIRECTORY,
    `export type SceneName = ${formatUnionType(names)};

    export const sceneImages: Record<SceneName, ImageSourcePropType> = ${formatImageMap(names)};`,
  );
}
