import type {Tier} from '../../../api/schema.gen';

export const tiers = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
  expert: 'Expert',
  legendary: 'Legendary',
} as const satisfies Record<Tier, string>;
