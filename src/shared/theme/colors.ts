/**
 * Colors that both themes share. A "stage" is any saturated dark backdrop: the
 * header gradient, a challenge card or a celebration.
 */
export const fixedColors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#0A0E1A99',
  onPrimary: '#FFFFFF',
  onBright: '#111827',
  whiteEdge: '#B4BED6',
  translucentEdge: '#0A0E1A22',
  destructive: '#C42B35',
  destructiveEdge: '#8C1821',
  review: '#7E2FCB',
  reviewBorder: '#D3ABFF',
  gold: '#FFDD7A',
  goldSoft: '#FFDD7A24',
  goldEdge: '#B8740A',
  goldEngraving: '#6B4300',
  onGold: '#3A2400',
  stage: '#16267A',
  stageDark: '#0C123A',
  stagePanel: '#FFFFFF14',
  stageControl: '#FFFFFF24',
  stageDivider: '#FFFFFF26',
  stageTrack: '#FFFFFF2E',
  stageChip: '#0A0E1ACC',
  stageAccent: '#5CC8FF',
  stageAccentLight: '#BDE9FF',
  stageGlow: '#8FD4FF',
  stageRay: '#4DA3FF',
  stageSuccess: '#55DB9B',
  stageDanger: '#FF9191',
  onStage: '#FFFFFF',
  onStageSecondary: '#CBD8FF',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F5FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEEF5',
  border: '#DDE2EC',
  borderStrong: '#808A9E',
  text: '#111827',
  textSecondary: '#566074',
  primary: '#0868E8',
  primaryEdge: '#054BAE',
  primaryText: '#075BCC',
  primarySoft: '#E4EFFF',
  success: '#0A7848',
  successSoft: '#E1F7EB',
  danger: '#C42B35',
  dangerSoft: '#FFECEB',
  onStatus: '#FFFFFF',
  warning: '#875200',
  warningSoft: '#FFF2D1',
  accent: '#7E2FCB',
  accentSoft: '#F3EAFF',
  pedestalTop: '#CFE4FF',
  pedestalSide: '#8CBDFB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0A0E1A',
  surface: '#161C2D',
  surfaceMuted: '#222A3F',
  border: '#2D364E',
  borderStrong: '#6C7895',
  text: '#F3F5FA',
  textSecondary: '#A3AEC5',
  primary: '#1A6FF0',
  primaryEdge: '#0D47A8',
  primaryText: '#82B8FF',
  primarySoft: '#152B52',
  success: '#55DB9B',
  successSoft: '#10332B',
  danger: '#FF9191',
  dangerSoft: '#3D1D29',
  onStatus: '#0A0E1A',
  warning: '#FFD066',
  warningSoft: '#382C13',
  accent: '#CFA6FF',
  accentSoft: '#2D2150',
  pedestalTop: '#2A4C8C',
  pedestalSide: '#1A3468',
};

export const confettiColors = [
  '#FFDD7A',
  '#FF8A80',
  '#8CC4FF',
  '#FFFFFF',
  '#D3ABFF',
];

/** The metal of each podium rank, as the ends of a vertical gradient. */
export const podiumColors = {
  1: {top: '#FFD45E', bottom: '#E39A12'},
  2: {top: '#CBD6EA', bottom: '#8F9FBF'},
  3: {top: '#F0A878', bottom: '#C9773F'},
};
