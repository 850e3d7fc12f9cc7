import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Category} from '../../src/shared/api/schema.gen';
import {categoryPalettes} from '../../src/shared/theme/categoryPalettes';
import {formatImageMap, writeImageIndex, writeOutput} from './output';
import {renderScene} from './scene/renderScene';
import type {Scene} from './scene/types';

const TOPIC_DIRECTORY = 'assets/topics';

function isCategory(value: string): value is Category {
  return value in categoryPalettes;
}

function parseTopicRow(row: string): Scene {
  const fields = row.split(',');
  function getField(columnIndex: number): string {
    const field = fields[columnIndex];
    if (!field) {
      throw new Error(
        `topics.csv: column ${columnIndex + 1} is empty in row=${row}`,
      );
    }
    return field;
  }

  const category = getField(0);
  if (!isCategory(category)) {
    throw new Error(`topics.csv: unknown category in row=${row}`);
  }
  return {
    category,
    artKey: getField(1),
    primarySprite: getField(2),
    foregroundSprites: [getField(3), getField(4)],
    backgroundSprites: [getField(5), getField(6)],
    layoutIndex: Number(getField(7)),
    hasDarkDisc: getField(8) === 'dark',
  };
}

export function readTopicScenes(): Scene[] {
  const table = readFileSync(path.join(__dirname, 'topics.csv'), 'utf8');
  return table.trim().split(/\r?\n/).slice(1).map(parseTopicRow);
}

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
