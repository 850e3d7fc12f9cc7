export const sideMenu = {
  close: 'Close menu',
  settings: 'Settings',
  settingsDetail: 'Name, reminder, account',
  membership: 'Membership',
  membershipDetail: {
    active: 'Active · no daily limit',
    lapsed: 'Ended · your number is kept',
    free: 'Remove the daily limit',
  },
  strongest: 'Your strongest',
  noStrongest: 'Answer a challenge, and your best subjects appear here.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your ratings and guilds will be here when you come back.',
    pendingTitle_one: '{{count}} answer isn’t rated yet',
    pendingTitle_other: '{{count}} answers aren’t rated yet',
    pendingMessage_one:
      'It stays on this phone, and counts only once you sign in here again.',
    pendingMessage_other:
      'They stay on this phone, and count only once you sign in here again.',
    cancel: 'Stay signed in',
    failed: 'We couldn’t sign you out. Please try again.',
  },
} as const;
