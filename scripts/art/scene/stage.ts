import type {CategoryPalette} from '../../../src/shared/theme/categoryPalettes';
import {mixColors} from '../../../src/shared/theme/colorMath';
import {CENTER_X, DISC_Y, HEIGHT, PEDESTAL_Y, WIDTH} from './geometry';

const DISC_CENTER = `cx="${CENTER_X}" cy="${DISC_Y}"`;
const HORIZON_PATH = `M0 830Q${CENTER_X} 750 ${WIDTH} 830`;
const FADE_HEIGHT = 180;

export function drawBackdrop({
  base,
  light,
  dark,
  highlight,
}: CategoryPalette): string {
  return `
    <radialGradient id="backdrop" gradientUnits="userSpaceOnUse" cx="${CENTER_X}" cy="520" r="820">
      <stop stop-color="${highlight}"/>
      <stop offset=".3" stop-color="${mixColors(light, base, 0.4)}"/>
      <stop offset=".56" stop-color="${base}"/>
      <stop offset="1" stop-color="${dark}"/>
    </radialGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#backdrop)"/>`;
}

export function drawLightDisc({highlight}: CategoryPalette): string {
  return `
    <linearGradient id="disc" x2="0" y2="1">
      <stop stop-color="${highlight}" stop-opacity=".62"/>
      <stop offset=".9" stop-color="${highlight}" stop-opacity="0"/>
    </linearGradient>
    <circle ${DISC_CENTER} r="330" fill="url(#disc)"/>`;
}

export function drawDarkDisc({base, dark, highlight}: CategoryPalette): string {
  return `
    <filter id="disc-glow" x="-20%" y="-20%" width="140%" height="140%">
      <feGaussianBlur stdDeviation="26"/>
    </filter>
    <circle ${DISC_CENTER} r="346" fill="${highlight}" filter="url(#disc-glow)"/>
    <circle ${DISC_CENTER} r="340" fill="${mixColors(dark, base, 0.12)}" stroke="${highlight}" stroke-width="5"/>`;
}

export function drawFloor({base, light, dark}: CategoryPalette): string {
  return `
    <linearGradient id="floor" gradientUnits="userSpaceOnUse" x2="0" y1="790" y2="1130">
      <stop stop-color="${mixColors(base, dark, 0.2)}"/>
      <stop offset="1" stop-color="${dark}"/>
    </linearGradient>
    <path d="${HORIZON_PATH}V${HEIGHT}H0Z" fill="url(#floor)"/>
    <g fill="none" stroke="${light}" stroke-width="3">
      <path d="${HORIZON_PATH}" stroke-opacity=".35"/>
      <ellipse cx="${CENTER_X}" cy="912" rx="380" ry="84" stroke-opacity=".25"/>
      <ellipse cx="${CENTER_X}" cy="912" rx="470" ry="112" stroke-opacity=".13"/>
    </g>`;
}

export function drawPedestal({
  base,
  light,
  dark,
  highlight,
}: CategoryPalette): string {
  return `
    <linearGradient id="pedestal-side">
      <stop stop-color="${mixColors(base, dark, 0.6)}"/>
      <stop offset=".7" stop-color="${mixColors(base, light, 0.4)}"/>
      <stop offset="1" stop-color="${mixColors(base, dark, 0.25)}"/>
    </linearGradient>
    <linearGradient id="pedestal-top" x2="0" y2="1">
      <stop stop-color="${mixColors(light, base, 0.4)}"/>
      <stop offset="1" stop-color="${mixColors(light, highlight, 0.6)}"/>
    </linearGradient>
    <g transform="translate(${CENTER_X} ${PEDESTAL_Y})">
      <path d="M-300 0v54a300 57 0 0 0 600 0v-54Z" fill="url(#pedestal-side)"/>
      <ellipse rx="300" ry="57" fill="url(#pedestal-top)" stroke="${highlight}" stroke-opacity=".6" stroke-width="3"/>
    </g>`;
}

/** Ends the image in `dark`, so that it joins a card of any height. */
export function drawBottomFade({dark}: CategoryPalette): string {
  return `
    <linearGradient id="fade" x2="0" y2="1">
      <stop stop-color="${dark}" stop-opacity="0"/>
      <stop offset=".85" stop-color="${dark}"/>
    </linearGradient>
    <rect y="${HEIGHT - FADE_HEIGHT}" width="${WIDTH}" height="${FADE_HEIGHT}" fill="url(#fade)"/>`;
}
