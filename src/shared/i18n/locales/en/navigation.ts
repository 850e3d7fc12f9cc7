export const navigation = {
  Feed: 'Feed',
  ProfileTab: 'Profile',
  GuildsTab: 'Guilds',
  tabPosition: 'Tab, {{position}} of {{tabCount}}',
} as const;
