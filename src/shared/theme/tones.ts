import type {ColorName} from './colors';

/** Foreground and background pairs for pills, icon tiles and notices. */
export const tones = {
  neutral: {foreground: 'textSecondary', background: 'surfaceMuted'},
  surface: {foreground: 'text', background: 'surface'},
  primary: {foreground: 'primaryText', background: 'primarySoft'},
  success: {foreground: 'success', background: 'successSoft'},
  danger: {foreground: 'danger', background: 'dangerSoft'},
  warning: {foreground: 'warning', background: 'warningSoft'},
  accent: {foreground: 'accent', background: 'accentSoft'},
  primarySolid: {foreground: 'onPrimary', background: 'primary'},
  successSolid: {foreground: 'onStatus', background: 'success'},
  dangerSolid: {foreground: 'onStatus', background: 'danger'},
  warningSolid: {foreground: 'onStatus', background: 'warning'},
  review: {foreground: 'white', background: 'review'},
  white: {foreground: 'onBright', background: 'white'},
  gold: {foreground: 'gold', background: 'goldSoft'},
  stage: {foreground: 'onStage', background: 'stageControl'},
  stageChip: {foreground: 'onStage', background: 'stageChip'},
  stageSuccess: {foreground: 'onBright', background: 'stageSuccess'},
  stageDanger: {foreground: 'onBright', background: 'stageDanger'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;
