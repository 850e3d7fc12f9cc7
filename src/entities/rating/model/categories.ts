import type {Category} from '../../../shared/api';
import type {IconName} from '../../../shared/ui';

export const categoryIcons: Record<Category, IconName> = {
  life_sciences: 'leaf',
  physical_sciences: 'atom',
  medicine_and_health: 'heart-pulse',
  mathematics: 'sigma',
  technology: 'laptop',
  engineering: 'cog',
  history: 'pillar',
  geography: 'earth',
  law_and_government: 'scale-balance',
  business_and_economics: 'chart-line',
  psychology_and_social_sciences: 'brain',
  philosophy_and_religion: 'owl',
  language_and_linguistics: 'translate',
  literature: 'book-open-page-variant',
  arts: 'palette',
  film_and_tv: 'movie-open',
  music: 'music',
  gaming: 'gamepad-variant',
  sports: 'basketball',
  food_and_drink: 'silverware-fork-knife',
  lifestyle_and_culture: 'hanger',
  general_knowledge: 'lightbulb-on',
};

/** All 22 categories, in display order. */
export const categories = Object.keys(categoryIcons) as Category[];
