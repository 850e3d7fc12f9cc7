import type {Tier} from '../../../shared/api';

/** SVG paths in a 48 x 48 view box. */
interface EmblemShape {
  outlinePath: string;
  glyphPath: string;
  isGlyphFilled: boolean;
}

function createStarPath(
  pointCount: number,
  outerRadius: number,
  innerRadius: number,
): string {
  const vertices = Array.from({length: pointCount * 2}, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / pointCount;
    const x = 24 + radius * Math.sin(angle);
    const y = 24 - radius * Math.cos(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}

function createChevronsPath(apexYs: number[]): string {
  return apexYs.map(y => `M17.5 ${y + 4.5}L24 ${y}L30.5 ${y + 4.5}`).join('');
}

export const emblemShapes: Record<Tier, EmblemShape> = {
  easy: {
    outlinePath: 'M24 5a19 19 0 1 0 0 38a19 19 0 1 0 0 -38Z',
    glyphPath: createChevronsPath([21]),
    isGlyphFilled: false,
  },
  medium: {
    outlinePath: 'M24 3L45 24L24 45L3 24Z',
    glyphPath: createChevronsPath([17.5, 24]),
    isGlyphFilled: false,
  },
  hard: {
    outlinePath: 'M24 3L42 9V25Q42 38 24 45Q6 38 6 25V9Z',
    glyphPath: createChevronsPath([14, 20.2, 26.4]),
    isGlyphFilled: false,
  },
  expert: {
    outlinePath: 'M24 3L42.5 13.5V34.5L24 45L5.5 34.5V13.5Z',
    glyphPath: createStarPath(5, 10.5, 4.8),
    isGlyphFilled: true,
  },
  legendary: {
    outlinePath: createStarPath(8, 22, 17),
    glyphPath: 'M15.5 30L14 18.5L20 23L24 15.5L28 23L34 18.5L32.5 30Z',
    isGlyphFilled: true,
  },
};
