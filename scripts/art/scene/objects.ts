import sharp from 'sharp';
import type {CategoryPalette} from '../../../src/shared/theme/categoryPalettes';
import {rasterizeEmoji} from '../emoji';
import {PRIMARY_SLOT} from './geometry';
import type {SpriteSlot, SpriteSpec} from './types';

const FLIP_SUFFIX = ':flip';

interface PositionedSprite {
  markup: string;
  width: number;
}

/** Defines the filters that the other functions of this module refer to. */
export function defineObjectFilters({base, dark}: CategoryPalette): string {
  return `
    <filter id="floor-shadow" x="-50%" y="-300%" width="200%" height="700%">
      <feFlood flood-color="${dark}"/>
      <feComposite operator="in" in2="SourceAlpha"/>
      <feGaussianBlur stdDeviation="12"/>
    </filter>
    <filter id="foreground" x="-80%" y="-80%" width="260%" height="260%">
      <feDropShadow dx="-8" dy="14" stdDeviation="16" flood-color="${dark}" flood-opacity=".5"/>
    </filter>
    <filter id="background" x="-100%" y="-100%" width="300%" height="300%">
      <feFlood flood-color="${base}" flood-opacity=".14"/>
      <feComposite operator="atop" in2="SourceGraphic"/>
      <feGaussianBlur stdDeviation="1.1"/>
      <feDropShadow dx="-4" dy="14" stdDeviation="14" flood-color="${dark}" flood-opacity=".4"/>
    </filter>`;
}

export function drawFloorShadow(
  centerX: number,
  centerY: number,
  radius: number,
  opacity: number,
): string {
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="${radius}" ry="${radius * 0.15}" opacity="${opacity}" filter="url(#floor-shadow)"/>`;
}

/** Dense shapes shrink by up to 20%, so that all sprites appear equally large. */
async function computeDensityScale(image: Buffer): Promise<number> {
  const {channels} = await sharp(image).stats();
  const alphaCoverage = (channels[3]?.mean ?? 255) / 255;
  return Math.min(1, 1.25 - alphaCoverage * 0.45);
}

async function positionSprite(
  spec: SpriteSpec,
  {centerX, bottomY, size, rotationDegrees}: SpriteSlot,
): Promise<PositionedSprite> {
  const image = await rasterizeEmoji(spec.replace(FLIP_SUFFIX, ''), size);
  const fittedSize = Math.round(size * (await computeDensityScale(image)));
  const {data, info} = await sharp(image)
    .flop(spec.endsWith(FLIP_SUFFIX))
    .resize(fittedSize, fittedSize, {fit: 'inside'})
    .png()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const markup = `<image href="data:image/png;base64,${data.toString('base64')}"
    x="${centerX - width / 2}" y="${bottomY - height}" width="${width}" height="${height}"
    transform="rotate(${rotationDegrees} ${centerX} ${bottomY - height / 2})"/>`;
  return {markup, width};
}

export async function drawPrimarySprite(spec: SpriteSpec): Promise<string> {
  const {markup, width} = await positionSprite(spec, PRIMARY_SLOT);
  const {centerX, bottomY} = PRIMARY_SLOT;
  const shadow = drawFloorShadow(centerX - 8, bottomY - 2, width * 0.44, 0.55);
  return `${shadow}<g filter="url(#foreground)">${markup}</g>`;
}

export async function drawForegroundSprite(
  spec: SpriteSpec,
  slot: SpriteSlot,
): Promise<string> {
  const {markup, width} = await positionSprite(spec, slot);
  const {centerX, bottomY} = slot;
  const shadow = drawFloorShadow(centerX - 6, bottomY, width / 2, 0.9);
  return `${shadow}<g filter="url(#foreground)">${markup}</g>`;
}

export async function drawBackgroundSprite(
  spec: SpriteSpec,
  slot: SpriteSlot,
): Promise<string> {
  const {markup} = await positionSprite(spec, slot);
  return `<g filter="url(#background)">${markup}</g>`;
}
