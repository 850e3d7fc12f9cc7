import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './output';

const logoContent = readFileSync(
  path.join(PROJECT_DIRECTORY, 'assets/logo.svg'),
  'utf8',
).replace(/<\/?svg[^>]*>/g, '');

/** Returns an SVG document whose `markup` can use the logo's #background and #mark. */
function composeLogo(markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${logoContent}</defs>${markup}</svg>`;
}

function drawMark(scale: number): string {
  return `<use href="#mark" transform="translate(512 512) scale(${scale}) translate(-512 -512)"/>`;
}

/** Android reads only the alpha channel of a monochrome icon. */
function drawSilhouette(scale: number): string {
  return `<style>#shadow {display: none}</style>
    <filter id="silhouette" filterUnits="userSpaceOnUse">
      <feFlood flood-color="white"/>
      <feComposite operator="in" in2="SourceAlpha"/>
    </filter>
    <g filter="url(#silhouette)">${drawMark(scale)}</g>`;
}

const BACKGROUND = '<use href="#background"/>';

/** Keeps the mark inside the safe zone of an adaptive icon. */
const ADAPTIVE_SCALE = 0.6;

export const logoVariants = {
  square: composeLogo(BACKGROUND + drawMark(1)),
  rounded: composeLogo(
    `<clipPath id="corners"><rect width="1024" height="1024" rx="230"/></clipPath>
    <g clip-path="url(#corners)">${BACKGROUND}${drawMark(1)}</g>`,
  ),
  mark: composeLogo(drawMark(1)),
  adaptiveBackground: composeLogo(BACKGROUND),
  adaptiveForeground: composeLogo(drawMark(ADAPTIVE_SCALE)),
  adaptiveMonochrome: composeLogo(drawSilhouette(ADAPTIVE_SCALE)),
  notification: composeLogo(drawSilhouette(1.2)),
};
