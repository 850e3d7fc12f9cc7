import type {NavigatorScreenParams} from '@react-navigation/native';

import type {Category} from '../api';

export type ProfileStackRoutes = {
  Profile: undefined;
  CategoryDetail: {category: Category};
};

export type GuildStackRoutes = {
  GuildList: undefined;
  GuildDetail: {guildId: string; category?: Category};
};

export type TabRoutes = {
  /** `category` filters the feed to one subject. */
  Feed: {category?: Category} | undefined;
  ProfileTab: NavigatorScreenParams<ProfileStackRoutes> | undefined;
  GuildsTab: NavigatorScreenParams<GuildStackRoutes> | undefined;
};

export type RootRoutes = {
  SignIn: undefined;
  Email: undefined;
  EmailCode: {email: string};
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TierPromotion: {category: Category; ratingAfter: number; delta: number};
  ProgressReport: {category: Category};
  Settings: undefined;
  EditDisplayName: undefined;
  Licenses: undefined;
  Membership: undefined;
  CreateGuild: undefined;
  GuildCreated: {guildId: string};
  JoinGuild: {code?: string} | undefined;
  RenameGuild: {guildId: string};
  GuildRoster: {guildId: string};
  GuildCoverage: {guildId: string};
};

declare global {
  // Types `useNavigation()`.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
