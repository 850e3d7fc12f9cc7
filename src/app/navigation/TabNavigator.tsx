import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {CategoryDetailScreen} from '../../screens/CategoryDetailScreen';
import {FeedScreen} from '../../screens/FeedScreen';
import {GuildDetailScreen} from '../../screens/GuildDetailScreen';
import {GuildListScreen} from '../../screens/GuildListScreen';
import {ProfileScreen} from '../../screens/ProfileScreen';
import {SideMenuScreen} from '../../screens/SideMenuScreen';
import {useOpenPendingInvitation} from '../../features/guilds';
import {SideMenuDrawer} from '../../features/side-menu';
import type {
  GuildStackRoutes,
  ProfileStackRoutes,
  TabRoutes,
} from '../../shared/navigation';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const ProfileStack = createNativeStackNavigator<ProfileStackRoutes>();
const GuildStack = createNativeStackNavigator<GuildStackRoutes>();

export function TabNavigator(): ReactElement {
  useOpenPendingInvitation();
  return (
    <SideMenuDrawer menu={<SideMenuScreen />}>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        <Tabs.Screen name="Feed" component={FeedScreen} />
        <Tabs.Screen name="ProfileTab" component={ProfileTab} />
        <Tabs.Screen name="GuildsTab" component={GuildsTab} />
      </Tabs.Navigator>
    </SideMenuDrawer>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function ProfileTab(): ReactElement {
  return (
    <ProfileStack.Navigator screenOptions={{headerShown: false}}>
      <ProfileStack.Screen name="Profile" component={ProfileScreen} />
      <ProfileStack.Screen
        name="CategoryDetail"
        component={CategoryDetailScreen}
      />
    </ProfileStack.Navigator>
  );
}

function GuildsTab(): ReactElement {
  return (
    <GuildStack.Navigator screenOptions={{headerShown: false}}>
      <GuildStack.Screen name="GuildList" component={GuildListScreen} />
      <GuildStack.Screen name="GuildDetail" component={GuildDetailScreen} />
    </GuildStack.Navigator>
  );
}
