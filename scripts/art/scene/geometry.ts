import type {Layout, SpriteSlot} from './types';

export const WIDTH = 960;
export const HEIGHT = 1200;
export const CENTER_X = WIDTH / 2;
export const DISC_Y = 540;
export const PEDESTAL_Y = 850;

export const PRIMARY_SLOT: SpriteSlot = {
  centerX: CENTER_X,
  bottomY: PEDESTAL_Y + 10,
  size: 560,
  rotationDegrees: 0,
};

export const LAYOUTS: Layout[] = [
  {
    foregroundSlots: [
      {centerX: 180, bottomY: 1005, size: 270, rotationDegrees: -5},
      {centerX: 790, bottomY: 985, size: 205, rotationDegrees: 6},
    ],
    backgroundSlots: [
      {centerX: 150, bottomY: 440, size: 150, rotationDegrees: -16},
      {centerX: 755, bottomY: 320, size: 185, rotationDegrees: 14},
    ],
  },
  {
    foregroundSlots: [
      {centerX: 175, bottomY: 985, size: 215, rotationDegrees: -4},
      {centerX: 780, bottomY: 1010, size: 260, rotationDegrees: 5},
    ],
    backgroundSlots: [
      {centerX: 205, bottomY: 335, size: 190, rotationDegrees: -14},
      {centerX: 825, bottomY: 470, size: 140, rotationDegrees: 16},
    ],
  },
  {
    foregroundSlots: [
      {centerX: 185, bottomY: 1005, size: 250, rotationDegrees: -6},
      {centerX: 785, bottomY: 1000, size: 230, rotationDegrees: 7},
    ],
    backgroundSlots: [
      {centerX: 160, bottomY: 410, size: 165, rotationDegrees: -18},
      {centerX: 400, bottomY: 255, size: 130, rotationDegrees: 10},
    ],
  },
];
