import {formatImageMap, writeImageIndex, writeOutput} from './output';
import {renderScene} from './scene/renderScene';
import type {Scene} from './scene/types';

const TOPIC_DIRECTORY = 'assets/topics';

export async function writeTopicImage(scene: Scene): Promise<void> {
  await writeOutput(
    `${TOPIC_DIRECTORY}/${scene.artKey}.webp`,
    await renderScene(scene),
  );
}

export function writeTopicIndex(scenes: Scene[]): Promise<void> {
  const categoryArtKeys: Record<string, string> = {};
  for (const {category, artKey} of scenes) {
    categoryArtKeys[category] ??= artKey;
  }
  return writeImageIndex(
    TOPIC_DIRECTORY,
    `export const topicImages: Record<string, ImageSourcePropType> =
      ${formatImageMap(scenes.map(scene => scene.artKey))};

    /** The artKey of the image that represents each category. */
    export const categoryArtKeys = ${JSON.stringify(categoryArtKeys)} as const;`,
  );
}
