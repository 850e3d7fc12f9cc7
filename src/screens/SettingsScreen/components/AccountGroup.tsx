import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DeleteAccountSheet} from '../../../features/account-deletion';
import {DataExportRow} from '../../../features/data-export';
import {getMembershipStatus} from '../../../features/membership';
import {SignOutSheet} from '../../../features/sign-out';
import type {User} from '../../../shared/api';
import {ListGroup, ListRow} from '../../../shared/ui';

type SheetName = 'signOut' | 'deleteAccount';

export function AccountGroup({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="star-four-points"
          tone="warning"
          title={t('settings.membership.title')}
          value={t(`settings.membership.${getMembershipStatus(user)}`)}
          onPress={() => navigation.navigate('Membership')}
        />
        <DataExportRow />
        <ListRow
          icon="logout"
          title={t('sideMenu.signOut.action')}
          hasChevron={false}
          onPress={() => setVisibleSheet('signOut')}
        />
        <ListRow
          icon="trash-can"
          tone="danger"
          title={t('settings.deletion.action')}
          onPress={() => setVisibleSheet('deleteAccount')}
        />
      </ListGroup>
      <SignOutSheet
        isVisible={visibleSheet === 'signOut'}
        onDismiss={() => setVisibleSheet(null)}
      />
      <DeleteAccountSheet
        isVisible={visibleSheet === 'deleteAccount'}
        onDismiss={() => setVisibleSheet(null)}
      />
    </>
  );
}
