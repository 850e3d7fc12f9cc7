export const report = {
  title: 'What needs fixing?',
  reasons: {
    wrong_answer: 'Wrong answer',
    unclear: 'Unclear',
    outdated: 'Outdated',
    typo: 'Typo',
  },
  note: 'Add a note (optional)',
  noteLength: '{{length}} / {{maxLength}}',
  send: 'Send report',
  sent: 'Thanks. An editor will take a look.',
  alreadySent: 'You’ve already reported this question.',
} as const;
