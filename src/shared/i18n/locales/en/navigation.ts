export const navigation = {
  Feed: 'Feed',
  ProfileTab: 'Profile',
  GuildsTab: 'Guilds',
} as const;
