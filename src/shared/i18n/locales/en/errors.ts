export const errors = {
  accountNotLoaded: 'We couldn’t load your account.',
  crash: {
    title: 'Witmark hit a snag',
    message: 'Your answers are saved.\nRestart to pick up where you left off.',
    restart: 'Restart',
  },
} as const;
