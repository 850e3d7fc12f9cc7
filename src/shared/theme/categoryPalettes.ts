import type {Category} from '../api/schema.gen';

export interface CategoryPalette {
  /** Fills icon tiles and colors text on light surfaces. */
  base: string;
  /** Colors text on `dark` and on dark surfaces. */
  light: string;
  /** Fills the card below the topic art. */
  dark: string;
  /** Lights the topic art. */
  highlight: string;
}

export const categoryPalettes: Record<Category, CategoryPalette> = {
  life_sciences: {
    base: '#12803F',
    light: '#5FDB8B',
    dark: '#052E26',
    highlight: '#C8F79A',
  },
  physical_sciences: {
    base: '#4F46E5',
    light: '#A5A8FF',
    dark: '#15114A',
    highlight: '#A9C8FF',
  },
  medicine_and_health: {
    base: '#D01C48',
    light: '#FF8FA6',
    dark: '#450A26',
    highlight: '#FFD3C9',
  },
  mathematics: {
    base: '#1B5FE4',
    light: '#86B4FF',
    dark: '#0A1B55',
    highlight: '#A6EBFF',
  },
  technology: {
    base: '#0B7391',
    light: '#55D3F0',
    dark: '#06263C',
    highlight: '#9BF8F0',
  },
  engineering: {
    base: '#4C6485',
    light: '#A9BEDC',
    dark: '#151F35',
    highlight: '#D9EBFA',
  },
  history: {
    base: '#B5411A',
    light: '#FFA070',
    dark: '#3D1012',
    highlight: '#FFD48A',
  },
  geography: {
    base: '#087C72',
    light: '#4BDCC8',
    dark: '#042B34',
    highlight: '#B5F7DC',
  },
  law_and_government: {
    base: '#2E4AA5',
    light: '#9DB2F7',
    dark: '#0E153D',
    highlight: '#BFD9FF',
  },
  business_and_economics: {
    base: '#4B790D',
    light: '#AEDB5A',
    dark: '#152A10',
    highlight: '#EEF7A0',
  },
  psychology_and_social_sciences: {
    base: '#A428B5',
    light: '#EA96F5',
    dark: '#330C47',
    highlight: '#FFC9F0',
  },
  philosophy_and_religion: {
    base: '#6B50AE',
    light: '#BFABF2',
    dark: '#201541',
    highlight: '#F2D4F5',
  },
  language_and_linguistics: {
    base: '#056FB3',
    light: '#6CC5FA',
    dark: '#072446',
    highlight: '#B8F2FF',
  },
  literature: {
    base: '#8C4A2B',
    light: '#E5AE8A',
    dark: '#2D1513',
    highlight: '#FBDDAE',
  },
  arts: {
    base: '#C91E78',
    light: '#FF8FC8',
    dark: '#420A38',
    highlight: '#FFCFC7',
  },
  film_and_tv: {
    base: '#A81B2B',
    light: '#FF918C',
    dark: '#320818',
    highlight: '#FFB98F',
  },
  music: {
    base: '#8630DE',
    light: '#CBA0FF',
    dark: '#240C52',
    highlight: '#F8B4F5',
  },
  gaming: {
    base: '#04795A',
    light: '#52E5B0',
    dark: '#04282B',
    highlight: '#A8FFD6',
  },
  sports: {
    base: '#C34505',
    light: '#FFAB5E',
    dark: '#45130B',
    highlight: '#FFDD85',
  },
  food_and_drink: {
    base: '#A35A06',
    light: '#F7C352',
    dark: '#3A190A',
    highlight: '#FFEDB0',
  },
  lifestyle_and_culture: {
    base: '#B03E68',
    light: '#F7A3BF',
    dark: '#3A122E',
    highlight: '#FFDCCB',
  },
  general_knowledge: {
    base: '#545FB5',
    light: '#B2BAF7',
    dark: '#191B45',
    highlight: '#D5E0FF',
  },
};

const palettes = Object.values(categoryPalettes);

/** Selects a stable palette for an avatar or a guild crest by hashing its id. */
export function getPaletteForId(id: string): CategoryPalette {
  const index = Array.from(id).reduce(
    (hash, character) =>
      (hash * 31 + character.charCodeAt(0)) % palettes.length,
    0,
  );
  return palettes[index] ?? categoryPalettes.general_knowledge;
}
