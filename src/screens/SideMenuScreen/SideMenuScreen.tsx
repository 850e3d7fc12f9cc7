import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCurrentUser} from '../../entities/user';
import {getMembershipStatus} from '../../features/membership';
import {SignOutSheet} from '../../features/sign-out';
import {useIsCompact} from '../../shared/theme';
import {ListRow} from '../../shared/ui';
import {MenuFooter} from './components/MenuFooter';
import {MenuHeader} from './components/MenuHeader';
import {StrongestCategories} from './components/StrongestCategories';
import {useStyleSheet} from './styles';

export function SideMenuScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <>
      <MenuHeader user={user} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom},
        ]}>
        <View style={styles.rows}>
          <ListRow
            icon="cog"
            tone="primary"
            title={t('sideMenu.settings')}
            detail={t('sideMenu.settingsDetail')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon="star-four-points"
            tone="warning"
            title={t('sideMenu.membership')}
            detail={t(`sideMenu.membershipDetail.${getMembershipStatus(user)}`)}
            onPress={() => navigation.navigate('Membership')}
          />
        </View>
        <StrongestCategories />
        <View style={[styles.rows, styles.lastRows]}>
          <ListRow
            icon="logout"
            title={t('sideMenu.signOut.action')}
            hasChevron={false}
            onPress={() => setIsSignOutVisible(true)}
          />
        </View>
        {!isCompact && <MenuFooter />}
      </ScrollView>
      <SignOutSheet
        isVisible={isSignOutVisible}
        onDismiss={() => setIsSignOutVisible(false)}
      />
    </>
  );
}
