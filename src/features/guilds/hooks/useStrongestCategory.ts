import {rankCategories, useRatingsQuery} from '../../../entities/rating';
import type {Category} from '../../../shared/api';

/** The leaderboard on which a new guild opens. Undefined until the user's first rating has loaded. */
export function useStrongestCategory(): Category | undefined {
  const {data: ratings = []} = useRatingsQuery();
  return rankCategories(ratings)[0]?.category;
}
