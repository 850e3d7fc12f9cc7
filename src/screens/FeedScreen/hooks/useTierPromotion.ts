import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {
  promotionSeen,
  selectCurrentItem,
  useFeedSelector,
} from '../../../features/feed-session';

/** Lets the reveal finish before the celebration covers it. */
const PROMOTION_DELAY_MS = 1_000;

/** Celebrates a promotion once, and only over the card that earned it. */
export function useTierPromotion(isFocused: boolean): void {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const result = useFeedSelector(state => {
    const progress = selectCurrentItem(state)?.progress;
    return progress?.status === 'rated' && progress.hasUnseenPromotion
      ? progress.result
      : null;
  });

  useEffect(() => {
    if (result && isFocused) {
      const {category, ratingAfter, delta} = result;
      const timer = setTimeout(() => {
        dispatch(promotionSeen());
        navigation.navigate('TierPromotion', {category, ratingAfter, delta});
      }, PROMOTION_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, isFocused, navigation, result]);
}
