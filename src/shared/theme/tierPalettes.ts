import type {Tier} from '../api/schema.gen';

interface TierPalette {
  /** Colors text on light surfaces. */
  base: string;
  /** Colors text on dark surfaces. */
  light: string;
  /** Fills meters and emblems; never used for text. */
  fill: string;
}

export const tierPalettes: Record<Tier, TierPalette> = {
  easy: {base: '#0B7A4B', light: '#5FE0A2', fill: '#1FB573'},
  medium: {base: '#0A62D0', light: '#8CC4FF', fill: '#2F8DFF'},
  hard: {base: '#C2362F', light: '#FFA396', fill: '#FF6B5E'},
  expert: {base: '#7E2FCB', light: '#D3ABFF', fill: '#A55BF5'},
  legendary: {base: '#8F5A00', light: '#FFDD7A', fill: '#F5B021'},
};
