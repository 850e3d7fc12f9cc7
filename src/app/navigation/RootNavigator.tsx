import {type InitialState, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectSession} from '../../entities/session';
import {useCurrentUser} from '../../entities/user';
import {CreateGuildScreen} from '../../screens/CreateGuildScreen';
import {DisplayNameScreen} from '../../screens/DisplayNameScreen';
import {EditDisplayNameScreen} from '../../screens/EditDisplayNameScreen';
import {EmailCodeScreen} from '../../screens/EmailCodeScreen';
import {EmailScreen} from '../../screens/EmailScreen';
import {GuildCoverageScreen} from '../../screens/GuildCoverageScreen';
import {GuildCreatedScreen} from '../../screens/GuildCreatedScreen';
import {GuildRosterScreen} from '../../screens/GuildRosterScreen';
import {JoinGuildScreen} from '../../screens/JoinGuildScreen';
import {LicensesScreen} from '../../screens/LicensesScreen';
import {MembershipScreen} from '../../screens/MembershipScreen';
import {ProgressReportScreen} from '../../screens/ProgressReportScreen';
import {RenameGuildScreen} from '../../screens/RenameGuildScreen';
import {SettingsScreen} from '../../screens/SettingsScreen';
import {SignInScreen} from '../../screens/SignInScreen';
import {TierPromotionScreen} from '../../screens/TierPromotionScreen';
import type {RootRoutes} from '../../shared/navigation';
import {createNavigationTheme, useTheme} from '../../shared/theme';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

interface RootNavigatorProps {
  initialState?: InitialState;
}

export function RootNavigator({
  initialState,
}: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const session = useSelector(selectSession);
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      {session.status === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  const {displayName} = useCurrentUser();
  if (displayName === null) {
    return (
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ProgressReport" component={ProgressReportScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditDisplayName" component={EditDisplayNameScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="CreateGuild" component={CreateGuildScreen} />
      <Stack.Screen name="RenameGuild" component={RenameGuildScreen} />
      <Stack.Screen name="GuildRoster" component={GuildRosterScreen} />
      <Stack.Screen name="GuildCoverage" component={GuildCoverageScreen} />
      {/* Not native modals: iOS would draw those above sheets and the snackbar. */}
      <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
        <Stack.Screen name="Membership" component={MembershipScreen} />
        <Stack.Screen name="JoinGuild" component={JoinGuildScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{animation: 'fade'}}>
        <Stack.Screen name="TierPromotion" component={TierPromotionScreen} />
        <Stack.Screen name="GuildCreated" component={GuildCreatedScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
