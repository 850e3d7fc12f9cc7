export const signIn = {
  pitch: 'Daily challenges. One guess each.\nYour own rating in 22 subjects.',
  sampleTopics: {baking: 'Baking', astronomy: 'Astronomy', jazz: 'Jazz'},
  continueWithEmail: 'Continue with e-mail',
  legal: {
    intro: 'By continuing you accept the',
    terms: 'Terms',
    and: 'and',
    privacy: 'Privacy Policy',
  },
  sessionExpired: {
    title: 'Please sign in again',
    message: 'Your answers are saved on this\u00A0phone.',
  },
  accountDeleted: 'Your account is deleted',
  appleFailed: {
    title: 'Apple couldn’t sign you in',
    message: 'Try again, or continue with e-mail.',
  },
  email: {
    title: 'What’s your e-mail?',
    message: 'We’ll send you a 6-digit code.\nNo password needed.',
    label: 'E-mail address',
    submit: 'Send code',
    invalid: {
      title: 'That doesn’t look like an e-mail address',
      message: 'Check it for typos, like a missing @ or dot.',
    },
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'We sent a code to',
    lifetime: 'It works for 10 minutes.',
    label: '6-digit code',
    verifying: 'Signing you in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    wrong: {
      title: 'That code isn’t right',
      message: 'Use the one in our newest e-mail.',
    },
    expired: {
      title: 'That code has expired',
      message: 'Send a new one and try again.',
    },
  },
  name: {
    title: 'Pick your name',
    editTitle: 'Change your name',
    message: 'Your guilds see it on their leaderboards.',
    label: 'Display name',
    hint: '{{min}}–{{max}} characters',
    counter: '{{length}} / {{max}}',
    saved: 'Name changed',
    tooShort: {
      title: 'That name is too short',
      message: 'Use at least {{min}} characters.',
    },
    tooLong: {
      title: 'That name is too long',
      message: 'Use {{max}} characters or fewer.',
    },
    taken: {
      title: 'That name is taken',
      message: 'Try adding an initial or a number.',
    },
    invalid: {
      title: 'That name can’t be used',
      message: 'Try one with only letters, numbers and punctuation.',
    },
  },
} as const;
