import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {outputDirectory, type Screenshot} from './capture';

const columnCount = 5;
const tilesPerSheet = 10;
const maxSheetWidth = 2000;
const gap = 32;
const captionHeight = 64;
const background = '#C9CFDC';

async function renderTile({
  filePath,
  scenarioName,
}: Screenshot): Promise<Buffer> {
  const {width} = await sharp(filePath).metadata();
  const caption = {text: scenarioName, font: 'sans 26', width, rgba: true};
  return sharp(filePath)
    .extend({
      top: captionHeight,
      bottom: gap,
      left: gap / 2,
      right: gap / 2,
      background,
    })
    .composite([{input: {text: caption}, top: 22, left: gap / 2}])
    .png({compressionLevel: 0})
    .toBuffer();
}

async function writeSheet(
  screenshots: Screenshot[],
  filePath: string,
): Promise<void> {
  const tiles = await Promise.all(screenshots.map(renderTile));
  const across = Math.min(columnCount, tiles.length);
  const sheet =
    tiles.length === 1
      ? sharp(tiles[0])
      : sharp(tiles, {join: {across, background}});
  await sheet
    .resize({width: maxSheetWidth, withoutEnlargement: true})
    .toFile(filePath);
}

function getSheetName({scenarioName, variant}: Screenshot): string {
  const [area] = scenarioName.split('/');
  return `${area}.${variant}`;
}

/** Lays out each area's screenshots side by side and returns the file paths. */
export async function writeContactSheets(
  screenshots: Screenshot[],
): Promise<string[]> {
  const sheetDirectory = path.join(outputDirectory, 'sheets');
  await mkdir(sheetDirectory, {recursive: true});
  const filePaths = [];
  for (const sheetName of new Set(screenshots.map(getSheetName))) {
    const remaining = screenshots.filter(
      screenshot => getSheetName(screenshot) === sheetName,
    );
    for (let sheetNumber = 1; remaining.length > 0; sheetNumber++) {
      const filePath = path.join(
        sheetDirectory,
        `${sheetName}.${sheetNumber}.png`,
      );
      await writeSheet(remaining.splice(0, tilesPerSheet), filePath);
      filePaths.push(filePath);
    }
  }
  return filePaths;
}
