interface GradientStop {
  /** Position along the gradient, from 0 to 1. */
  offset: number;
  /** An opaque color: react-native-svg discards a stop color's alpha channel. */
  color: string;
  opacity?: number;
}

export type Gradient = readonly GradientStop[];

/** Spaces the colors evenly, unless `offsets` positions them. */
export function createGradient(
  colors: string[],
  offsets: number[] = [],
): Gradient {
  return colors.map((color, index) => ({
    color,
    offset: offsets[index] ?? index / (colors.length - 1),
  }));
}

/** A gradient of one color that varies only in opacity. */
export function createFade(
  color: string,
  opacities: number[],
  offsets?: number[],
): Gradient {
  return createGradient(
    opacities.map(() => color),
    offsets,
  ).map((stop, index) => ({...stop, opacity: opacities[index]}));
}

export const lightGradients = {
  header: createGradient(['#2149C4', '#16267A', '#0C123A'], [0, 0.48, 1]),
  headerBar: createGradient(['#0C123A', '#16267A']),
  headerCard: createGradient(['#0C123A', '#16267A', '#2149C4'], [0, 0.45, 1]),
  signIn: createGradient(['#2F9BFF', '#0868E8', '#16267A'], [0, 0.42, 1]),
  disc: createGradient(['#4DA3FF', '#0868E8', '#2149C4'], [0, 0.6, 1]),
  correct: createGradient(['#075E3E', '#0A7848']),
  gold: createGradient(['#FFDD7A', '#F9BE3B']),
  goldBadge: createGradient(['#FFE9A6', '#FBC94F']),
  goldCard: createGradient(['#FFF3C4', '#FFD45E', '#F2A91B'], [0, 0.4, 1]),
  goldFrame: createGradient(
    ['#FFF0B8', '#F5B021', '#FFE9A0', '#C98410', '#FFDD7A', '#B8740A'],
    [0, 0.22, 0.42, 0.62, 0.82, 1],
  ),
  foil: [
    {offset: 0, color: '#FFB8F5', opacity: 0.33},
    {offset: 0.14, color: '#FFB8F5', opacity: 0},
    {offset: 0.19, color: '#FFFFFF', opacity: 0},
    {offset: 0.26, color: '#FFFFFF', opacity: 0.28},
    {offset: 0.31, color: '#8FD4FF', opacity: 0.19},
    {offset: 0.38, color: '#FFFFFF', opacity: 0},
  ],
  shimmer: createFade('#FFFFFF', [0, 0.5, 0], [0.33, 0.5, 0.67]),
  sheen: createFade('#FFFFFF', [0, 0.45, 0], [0.33, 0.5, 0.67]),
  logoBackground: createGradient(['#1F93FF', '#0868E8', '#3A2BC4']),
  logoStroke: createGradient(['#D3E9FF', '#7DB7FF']),
  logoSpark: createGradient(['#FFDD7A', '#FF7F6B'], [0.2, 1]),
};

export type Gradients = Record<keyof typeof lightGradients, Gradient>;

export const darkGradients: Gradients = {
  ...lightGradients,
  header: createGradient(['#1A3391', '#111B52', '#0A0E1A'], [0, 0.48, 1]),
  headerBar: createGradient(['#0C123A', '#111B52']),
  shimmer: createFade('#FFFFFF', [0, 0.07, 0], [0.33, 0.5, 0.67]),
};
