import sharp from 'sharp';
import {categoryPalettes} from '../../../src/shared/theme/categoryPalettes';
import {CATEGORY_PATTERNS} from './categoryPatterns';
import {HEIGHT, LAYOUTS, WIDTH} from './geometry';
import {
  defineObjectFilters,
  drawBackgroundSprite,
  drawFloorShadow,
  drawForegroundSprite,
  drawPrimarySprite,
} from './objects';
import {drawParticles} from './particles';
import {drawPattern} from './patterns';
import {
  drawBackdrop,
  drawBottomFade,
  drawDarkDisc,
  drawFloor,
  drawLightDisc,
  drawPedestal,
} from './stage';
import type {Scene} from './types';

/** Returns the SVG markup of each layer, from back to front. */
function drawLayers(scene: Scene): Promise<string[]> {
  const palette = categoryPalettes[scene.category];
  const layout = LAYOUTS[scene.layoutIndex];
  if (!layout) {
    throw new Error(
      `artKey=${scene.artKey} has unknown layoutIndex=${scene.layoutIndex}`,
    );
  }
  return Promise.all([
    defineObjectFilters(palette),
    drawBackdrop(palette),
    drawPattern(CATEGORY_PATTERNS[scene.category]),
    scene.hasDarkDisc ? drawDarkDisc(palette) : drawLightDisc(palette),
    drawParticles(scene.artKey, palette.highlight),
    drawFloor(palette),
    drawBackgroundSprite(scene.backgroundSprites[0], layout.backgroundSlots[0]),
    drawBackgroundSprite(scene.backgroundSprites[1], layout.backgroundSlots[1]),
    drawFloorShadow(470, 935, 330, 0.7),
    drawPedestal(palette),
    drawPrimarySprite(scene.primarySprite),
    drawForegroundSprite(scene.foregroundSprites[0], layout.foregroundSlots[0]),
    drawForegroundSprite(scene.foregroundSprites[1], layout.foregroundSlots[1]),
    drawBottomFade(palette),
  ]);
}

/** Returns an opaque WebP image that depends only on `scene`. */
export async function renderScene(scene: Scene): Promise<Buffer> {
  const layers = await drawLayers(scene);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" color-interpolation-filters="sRGB">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .webp({quality: 82, effort: 5, smartSubsample: true})
    .toBuffer();
}
