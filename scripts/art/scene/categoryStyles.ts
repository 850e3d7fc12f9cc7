import type {Category} from '../../../src/shared/api/schema.gen';
import type {PatternName} from './patterns';

interface CategoryStyle {
  highlight: string;
  pattern: PatternName;
}

/** What a category's art needs beyond the theme's palette. */
export const CATEGORY_STYLES: Record<Category, CategoryStyle> = {
  life_sciences: {highlight: '#C8F79A', pattern: 'hexagons'},
  physical_sciences: {highlight: '#A9C8FF', pattern: 'orbits'},
  medicine_and_health: {highlight: '#FFD3C9', pattern: 'waves'},
  mathematics: {highlight: '#A6EBFF', pattern: 'grid'},
  technology: {highlight: '#9BF8F0', pattern: 'grid'},
  engineering: {highlight: '#D9EBFA', pattern: 'grid'},
  history: {highlight: '#FFD48A', pattern: 'arches'},
  geography: {highlight: '#B5F7DC', pattern: 'waves'},
  law_and_government: {highlight: '#BFD9FF', pattern: 'arches'},
  business_and_economics: {highlight: '#EEF7A0', pattern: 'grid'},
  psychology_and_social_sciences: {highlight: '#FFC9F0', pattern: 'orbits'},
  philosophy_and_religion: {highlight: '#F2D4F5', pattern: 'rays'},
  language_and_linguistics: {highlight: '#B8F2FF', pattern: 'waves'},
  literature: {highlight: '#FBDDAE', pattern: 'arches'},
  arts: {highlight: '#FFCFC7', pattern: 'rays'},
  film_and_tv: {highlight: '#FFB98F', pattern: 'rays'},
  music: {highlight: '#F8B4F5', pattern: 'waves'},
  gaming: {highlight: '#A8FFD6', pattern: 'hexagons'},
  sports: {highlight: '#FFDD85', pattern: 'rays'},
  food_and_drink: {highlight: '#FFEDB0', pattern: 'arches'},
  lifestyle_and_culture: {highlight: '#FFDCCB', pattern: 'orbits'},
  general_knowledge: {highlight: '#D5E0FF', pattern: 'hexagons'},
};
