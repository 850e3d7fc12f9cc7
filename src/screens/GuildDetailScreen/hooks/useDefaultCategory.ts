import {useState} from 'react';

import {rankCategories, useRatingsQuery} from '../../../entities/rating';
import type {Category} from '../../../shared/api';

/** The user's strongest category at mount. It stays fixed, so the leaderboard never switches by itself. */
export function useDefaultCategory(): Category {
  const {data: ratings = []} = useRatingsQuery();
  const [category] = useState<Category>(
    () => rankCategories(ratings)[0]?.category ?? 'general_knowledge',
  );
  return category;
}
