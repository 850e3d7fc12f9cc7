import {type ReactElement, type ReactNode, useEffect, useState} from 'react';

import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {useAccount} from '../../session';
import {AnswerQueue} from '../model/AnswerQueue';
import {AnswerQueueContext} from '../model/queueContext';

/** Runs the signed-in user's answer queue for as long as it is mounted. */
export function AnswerQueueProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {api, storage} = useAccount();
  const [queue] = useState(() => new AnswerQueue(api, storage));
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // A reconnect or a return from the background must not wait for the backoff.
  useEffect(() => {
    queue.start();
    return () => queue.stop();
  }, [queue, isOnline, isForeground]);

  return <AnswerQueueContext value={queue}>{children}</AnswerQueueContext>;
}
