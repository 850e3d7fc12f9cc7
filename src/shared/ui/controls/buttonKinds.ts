import type {ColorName} from '../../theme';

interface ButtonAppearance {
  shape: 'filled' | 'outlined' | 'flat' | 'ghost';
  face: ColorName;
  edge: ColorName;
  content: ColorName;
}

function defineGhost(content: ColorName): ButtonAppearance {
  return {shape: 'ghost', face: 'transparent', edge: 'transparent', content};
}

const appearances = {
  primary: {
    shape: 'filled',
    face: 'primary',
    edge: 'primaryEdge',
    content: 'onPrimary',
  },
  secondary: {
    shape: 'outlined',
    face: 'surface',
    edge: 'border',
    content: 'primaryText',
  },
  gold: {shape: 'filled', face: 'gold', edge: 'goldEdge', content: 'onGold'},
  white: {
    shape: 'filled',
    face: 'white',
    edge: 'whiteEdge',
    content: 'onBright',
  },
  danger: {
    shape: 'filled',
    face: 'destructive',
    edge: 'destructiveEdge',
    content: 'white',
  },
  ghost: defineGhost('primaryText'),
  ghostGold: defineGhost('gold'),
  ghostOnStage: defineGhost('onStage'),
} satisfies Record<string, ButtonAppearance>;

export type ButtonKind = keyof typeof appearances;

export const edgeHeights = {filled: 4, outlined: 3, flat: 0, ghost: 2};

function getDisabledAppearance(kind: ButtonKind): ButtonAppearance {
  switch (kind) {
    case 'ghost':
      return defineGhost('textSecondary');
    case 'ghostGold':
    case 'ghostOnStage':
      return defineGhost('onStageSecondary');
    default:
      return {
        shape: 'flat',
        face: 'border',
        edge: 'border',
        content: 'textSecondary',
      };
  }
}

export function getButtonAppearance(
  kind: ButtonKind,
  isDisabled: boolean,
): ButtonAppearance {
  return isDisabled ? getDisabledAppearance(kind) : appearances[kind];
}
