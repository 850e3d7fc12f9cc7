import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Category} from '../../src/shared/api/schema.gen';
import {categoryPalettes} from '../../src/shared/theme/categoryPalettes';
import type {Scene} from './scene/types';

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
