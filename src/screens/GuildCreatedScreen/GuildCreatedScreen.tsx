import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GuildLoader} from '../../features/guilds';
import type {RootRoutes} from '../../shared/navigation';
import {NavBar, Screen} from '../../shared/ui';
import {CrestCelebration} from './components/CrestCelebration';
import {InvitationPanel} from './components/InvitationPanel';
import {useStyleSheet} from './styles';

export function GuildCreatedScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'GuildCreated'>): ReactElement {
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  return (
    <GuildLoader guildId={route.params.guildId}>
      {guild => (
        // The scroll view holds the top inset, so that the rays reach behind the status bar.
        <Screen background="stage" edges={[]}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, {paddingTop: insets.top}]}>
            <View style={styles.navBar}>
              <NavBar
                leading="close"
                onLeadingPress={navigation.goBack}
                isOnStage
              />
            </View>
            <CrestCelebration guild={guild} />
            <InvitationPanel guild={guild} />
          </ScrollView>
        </Screen>
      )}
    </GuildLoader>
  );
}
