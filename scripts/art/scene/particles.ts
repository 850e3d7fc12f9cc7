import {createHash} from 'node:crypto';
import {CENTER_X, DISC_Y} from './geometry';
import {repeatMarkup} from './markup';

const PARTICLE_COUNT = 26;
/** The arc above the disc has this many sectors, each with one star. */
const SECTOR_COUNT = 5;
const STAR_PATH = 'M0 -18Q2 -2 18 0Q2 2 0 18Q-2 2 -18 0Q-2 -2 0 -18';

/** Returns three numbers in [0, 1) that depend only on `seed`. */
function getSeededFractions(seed: string): [number, number, number] {
  const digest = createHash('sha256').update(seed).digest();
  return [
    digest.readUInt8(0) / 256,
    digest.readUInt8(1) / 256,
    digest.readUInt8(2) / 256,
  ];
}

export function drawParticles(artKey: string, dotColor: string): string {
  return repeatMarkup(PARTICLE_COUNT, index => {
    const [angleFraction, distanceFraction, scaleFraction] = getSeededFractions(
      `${artKey}:${index}`,
    );
    const sectorIndex = index % SECTOR_COUNT;
    const angle = Math.PI * (0.9 + 0.24 * (sectorIndex + angleFraction));
    const distance = 350 + distanceFraction * 170;
    const x = CENTER_X + Math.cos(angle) * distance * 0.9;
    const y = DISC_Y + Math.sin(angle) * distance;
    const transform = `translate(${x} ${y}) scale(${0.5 + scaleFraction})`;
    return index < SECTOR_COUNT
      ? `<path d="${STAR_PATH}" fill="white" opacity=".9" transform="${transform}"/>`
      : `<circle r="3.2" fill="${dotColor}" opacity=".6" transform="${transform}"/>`;
  });
}
