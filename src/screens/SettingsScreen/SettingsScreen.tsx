import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCurrentUser} from '../../entities/user';
import {PhotoRow} from '../../features/profile-photo';
import {ReminderSettings} from '../../features/reminder';
import {ListGroup, ListRow, NavBar, Screen} from '../../shared/ui';
import {AboutFooter} from './components/AboutFooter';
import {AccountGroup} from './components/AccountGroup';
import {ProfileCard} from './components/ProfileCard';
import {useSettingsStyles} from './styles';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useSettingsStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();

  return (
    <Screen edges={['top']}>
      <NavBar title={t('settings.title')} onLeadingPress={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom},
        ]}>
        <ProfileCard user={user} />
        <ListGroup title={t('settings.profile')}>
          <ListRow
            icon="account-edit"
            tone="primary"
            title={t('settings.displayName')}
            value={user.displayName ?? undefined}
            onPress={() => navigation.navigate('EditDisplayName')}
          />
          <PhotoRow />
        </ListGroup>
        <ReminderSettings />
        <AccountGroup user={user} />
        <AboutFooter />
      </ScrollView>
    </Screen>
  );
}
