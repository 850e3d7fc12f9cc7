import type {Category} from '../../../src/shared/api/schema.gen';
import type {PatternName} from './patterns';

export const CATEGORY_PATTERNS: Record<Category, PatternName> = {
  life_sciences: 'hexagons',
  physical_sciences: 'orbits',
  medicine_and_health: 'waves',
  mathematics: 'grid',
  technology: 'grid',
  engineering: 'grid',
  history: 'arches',
  geography: 'waves',
  law_and_government: 'arches',
  business_and_economics: 'grid',
  psychology_and_social_sciences: 'orbits',
  philosophy_and_religion: 'rays',
  language_and_linguistics: 'waves',
  literature: 'arches',
  arts: 'rays',
  film_and_tv: 'rays',
  music: 'waves',
  gaming: 'hexagons',
  sports: 'rays',
  food_and_drink: 'arches',
  lifestyle_and_culture: 'orbits',
  general_knowledge: 'hexagons',
};
