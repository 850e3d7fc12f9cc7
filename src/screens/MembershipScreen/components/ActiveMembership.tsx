import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '../../../entities/user';
import {getSubscriptionsUrl} from '../../../features/membership';
import {formatLongDate} from '../../../shared/format';
import {Button, useOpenUrl} from '../../../shared/ui';
import {MemberLayout} from './MemberLayout';

export function ActiveMembership(): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {membershipExpiresAt} = useCurrentUser();
  return (
    <MemberLayout
      title={t('membership.active.title')}
      message={t('membership.active.message', {
        date: membershipExpiresAt ? formatLongDate(membershipExpiresAt) : '',
      })}
      action={
        <Button
          kind="gold"
          icon="open-in-new"
          label={t('membership.manage')}
          onPress={() => openUrl(getSubscriptionsUrl())}
        />
      }
    />
  );
}
