export const feed = {
  counters: {
    newLeft: 'New left today:',
    newLeftHint: 'Goes to new questions',
    reviewsDue: 'Reviews due:',
    reviewsDueHint: 'Goes to your reviews',
    skipToNew: 'Skip to new',
  },
  nextCard: 'Next card',
  previousCard: 'Previous card',
  openCard: 'Open',
  subject: {
    all: 'All subjects',
    choose: 'Choose a subject',
    pickerTitle: 'Play one subject',
    current: 'Subject: {{subject}}',
    playAll: 'Play all subjects',
    clear: 'Clear the subject filter',
  },
  coaching: {
    title: 'Your first challenge',
    open: {
      title: 'Double-tap to open',
      detail: 'Four options, one guess, no hints.',
    },
    next: {
      title: 'Swipe up for the next card',
      detail: 'Skipping is free. Only opening counts.',
    },
    previous: {
      title: 'Swipe down to look back',
      detail: 'Earlier cards stay as you left them.',
    },
  },
  gotIt: 'Got it',
  limit: {
    title: 'Limit reached',
    message:
      'That’s all {{dailyLimit}} new questions for today. Reviews never run out.',
    correct: 'correct',
    score: '{{correctCount}} of {{answerCount}} correct',
    recap: 'Today’s recap',
    recapUnavailable: 'Your recap appears once you’re connected.',
    recapTile: '{{topic}}, {{category}}: {{result}}',
    nextAllowance: '{{dailyLimit}} more at midnight',
    membership: 'Keep going with Membership',
  },
  caughtUp: {
    title: 'All caught up',
    message: 'No reviews are due, and today’s new questions are done.',
    resetTime: 'New questions at',
    countdown: 'Time to go',
    membership: 'Skip the wait with Membership',
  },
  exhausted: {
    title: 'You’ve seen it all',
    message:
      'That’s every question we have for now. Reviews return when they’re due.',
    subjectMessage:
      'That’s every {{subject}} question for now. Reviews return when they’re due.',
  },
  playSkipped: 'Play the cards you skipped',
  loadFailed: 'We couldn’t load your challenges.',
  answersSaved: 'Your answers are saved',
  promotion: {
    title: 'You reached {{tier}}',
    change: 'From {{ratingBefore}} to {{ratingAfter}}',
    belowRating: '< {{rating}}',
  },
} as const;
