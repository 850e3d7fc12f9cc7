export const offline = {
  noCards: {
    title: 'You’re offline',
    message: 'No more saved cards. New ones arrive as soon as you reconnect.',
    subjectMessage:
      'No more saved {{subject}} cards. New ones arrive as soon as you reconnect.',
    pendingAnswers_one: '{{count}} answer saved for rating',
    pendingAnswers_other: '{{count}} answers saved for rating',
  },
  writeFailed: {
    open: 'We couldn’t open this card. Free up some storage and try again.',
    attempt: 'Your answer wasn’t saved. Free up some storage and try again.',
    grade: 'Your grade wasn’t saved. Free up some storage and try again.',
  },
  readFailed: 'We couldn’t read the answers saved on this phone.',
  newerFormat: {
    title: 'Update Witmark to play',
    message:
      'A newer version of Witmark saved answers on this phone. They’re safe, and will be rated once you update.',
  },
  unreadableQueue: {
    title: 'Saved answers were damaged',
    message:
      'We couldn’t read them on this phone. Any question that wasn’t rated will come back.',
  },
  refusal: {
    titles: {
      open: 'Card not available',
      attempt: 'Answer not rated',
      grade: 'Grade not changed',
    },
    reasons: {
      answeredElsewhere:
        'You already answered this on another device. That answer counts.',
      limit: 'Your new questions for that day were already used.',
      revised:
        'We’ve just corrected this question. It comes back to your feed at no cost.',
      withdrawn: 'This question has been withdrawn. Your rating is unchanged.',
      other: 'We couldn’t accept it. Your rating is unchanged.',
    },
    withTopic: '{{topic}}: {{reason}}',
  },
} as const;
