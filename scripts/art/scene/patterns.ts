import {CENTER_X, DISC_Y, HEIGHT, WIDTH} from './geometry';
import {repeatMarkup} from './markup';

function drawRays(): string {
  return repeatMarkup(
    16,
    index =>
      `<path d="M0 0L-92 -950H92Z" fill="white" fill-opacity=".55" stroke="none"
        transform="translate(${CENTER_X} ${DISC_Y}) rotate(${index * 22.5})"/>`,
  );
}

function drawOrbits(): string {
  return repeatMarkup(5, index => {
    const radius = 385 + index * 68;
    const circle = `cx="${CENTER_X}" cy="${DISC_Y}" r="${radius}"`;
    if (index % 2 === 1) {
      return `<circle ${circle} stroke-dasharray="2 18" stroke-linecap="round" stroke-width="6"/>`;
    }
    const dots = repeatMarkup(3, dotIndex => {
      const angle = index + dotIndex * 2.1 + 0.4;
      const x = CENTER_X + radius * Math.cos(angle);
      const y = DISC_Y + radius * Math.sin(angle);
      return `<circle cx="${x}" cy="${y}" r="11" fill="white"/>`;
    });
    return `<circle ${circle}/>${dots}`;
  });
}

function drawGrid(): string {
  return repeatMarkup(21, index => {
    const offset = index * 60;
    const strokeWidth = index % 4 === 0 ? 4 : 1.6;
    return `<path d="M${offset} 0V${HEIGHT}M0 ${offset}H${WIDTH}" stroke-width="${strokeWidth}"/>`;
  });
}

function drawWaves(): string {
  return repeatMarkup(
    17,
    index =>
      `<path d="M-40 ${index * 58 + 20}q130 -90 260 -20t260 -20t260 -20t260 -20"/>`,
  );
}

function drawHexagons(): string {
  return repeatMarkup(11, rowIndex =>
    repeatMarkup(10, columnIndex => {
      const x = columnIndex * 120 + (rowIndex % 2) * 60 - 60;
      return `<path d="M0 -60L52 -30V30L0 60L-52 30V-30Z" transform="translate(${x} ${rowIndex * 104})"/>`;
    }),
  );
}

function drawArches(): string {
  return repeatMarkup(5, index => {
    const radius = 385 + index * 70;
    const stroke =
      index % 2 === 0 ? 'stroke-width="26" stroke-opacity=".5"' : '';
    return `<path d="M${CENTER_X - radius} 1000V${DISC_Y}a${radius} ${radius} 0 0 1 ${radius * 2} 0V1000" ${stroke}/>`;
  });
}

const PATTERNS = {
  arches: drawArches,
  grid: drawGrid,
  hexagons: drawHexagons,
  orbits: drawOrbits,
  rays: drawRays,
  waves: drawWaves,
};

export type PatternName = keyof typeof PATTERNS;

export function drawPattern(name: PatternName): string {
  return `<g fill="none" stroke="white" stroke-width="3" opacity=".14">${PATTERNS[name]()}</g>`;
}
