import type {Category, CategoryRating} from '../../../src/shared/api';
import {categoryPalettes} from '../../../src/shared/theme';
import type {Routes} from '../route';

export interface RatingState {
  categoryRatings: CategoryRating[];
}

export function createRatingState(): RatingState {
  return {
    categoryRatings: (Object.keys(categoryPalettes) as Category[]).map(
      category => ({
        category,
        rating: null,
        firstAttemptRating: null,
        tier: null,
        answered: 0,
        correct: 0,
        isProvisional: false,
      }),
    ),
  };
}

export const ratingRoutes: Routes = {
  'GET /ratings': ({account}) => ({ratings: account.ratings.categoryRatings}),
};
