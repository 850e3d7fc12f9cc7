/** Values for the `boxShadow` style. */
export const lightShadows = {
  card: '0 1px 2px #1118270D, 0 4px 14px #1B2A5B0F',
  feedCard: '0 1px 2px #1118270D, 0 10px 24px #0C123A1F',
  stageCard: '0 10px 24px #0C123A47',
  legendary: '0 4px 28px #F5B021AA',
  floating: '0 14px 30px #050A2A80',
  badge: '0 2px 6px #00000055',
  thumb: '0 1px 3px #00000033',
  sheet: '0 -12px 32px #00000040',
  drawer: '8px 0 40px #00000066',
};

export type Shadows = typeof lightShadows;

/** A shadow is invisible on a dark background, so cards get an outline. */
export const darkShadows: Shadows = {
  ...lightShadows,
  card: '0 0 0 1px #2D364E',
  feedCard: '0 0 0 1px #2D364E',
  stageCard: '0 0 0 1px #2D364E',
  sheet: '0 0 0 1px #2D364E',
};
