import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '../../../entities/user';
import {formatOrdinal, joinSentences} from '../../../shared/format';
import {useOpenFeed} from '../../../shared/navigation';
import {Button, useAnnouncement, useHaptic} from '../../../shared/ui';
import {MemberLayout} from './MemberLayout';

interface MemberWelcomeProps {
  /** True if the user had a member number before this purchase. */
  isReturning: boolean;
}

export function MemberWelcome({isReturning}: MemberWelcomeProps): ReactElement {
  const {t} = useTranslation();
  const openFeed = useOpenFeed();
  const user = useCurrentUser();
  const displayName = user.displayName ?? '';
  const title = isReturning
    ? t('membership.joined.returningTitle', {displayName})
    : t('membership.joined.title', {displayName});
  const message = t('membership.joined.message', {
    ordinal: user.memberNumber ? formatOrdinal(user.memberNumber) : '',
  });
  useHaptic('heavyImpact');
  useAnnouncement(joinSentences(title, message));

  return (
    <MemberLayout
      isCelebrating
      title={title}
      message={message}
      action={
        <Button
          kind="gold"
          label={t('membership.joined.openFeed')}
          onPress={openFeed}
        />
      }
    />
  );
}
