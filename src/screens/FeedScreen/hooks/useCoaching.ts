import {useEffect, useState} from 'react';

import {useAccount} from '../../../entities/session';
import {useCurrentUser} from '../../../entities/user';
import {
  selectCurrentItem,
  selectPosition,
  useFeedSelector,
} from '../../../features/feed-session';

const COACHING_SEEN_KEY = 'coachingSeen';

interface Coaching {
  isVisible: boolean;
  dismiss: () => void;
}

/** A newcomer is coached once, until they dismiss it or use one of the gestures. */
export function useCoaching(): Coaching {
  const {storage} = useAccount();
  const isNewcomer = useCurrentUser().answered === 0;
  const cardStatus = useFeedSelector(
    state => selectCurrentItem(state)?.progress.status,
  );
  const hasSwiped = useFeedSelector(state => selectPosition(state) !== 0);
  const [status, setStatus] = useState<'unknown' | 'unseen' | 'seen'>(
    'unknown',
  );

  if (status === 'unseen' && (hasSwiped || cardStatus === 'open')) {
    setStatus('seen');
  }

  // A storage failure at worst skips or repeats the coaching.
  useEffect(() => {
    if (status === 'unknown' && isNewcomer) {
      storage
        .getItem(COACHING_SEEN_KEY)
        .then(value => setStatus(value === null ? 'unseen' : 'seen'))
        .catch(() => undefined);
    } else if (status === 'seen') {
      storage.setItem(COACHING_SEEN_KEY, 'true').catch(() => undefined);
    }
  }, [isNewcomer, status, storage]);

  return {
    isVisible: status === 'unseen' && cardStatus === 'closed',
    dismiss: () => setStatus('seen'),
  };
}
