export const progress = {
  title: 'Did studying work?',
  linkDetail: 'Compare before and after',
  intro:
    'We compare how you did on new questions before and after you started.',
  loadFailed: 'We couldn’t load your report.',
  startDate: {
    question: 'When did you start studying?',
    current: 'Start date: {{date}}',
    hint: 'Changes the date',
    weekAgo: 'A week ago',
    twoWeeksAgo: '2 weeks ago',
    monthAgo: 'A month ago',
    tomorrow: 'I start tomorrow',
    other: 'Pick a date',
    saveFailed: 'We couldn’t save this date for next time.',
  },
  verdicts: {
    improved: {
      title: 'Improved',
      message: 'It shows. You do better on new questions than you did before.',
    },
    no_clear_change: {
      title: 'No clear change',
      message: 'So far, the difference could be luck.',
    },
    dropped: {
      title: 'Dropped',
      message: 'New questions have gone less well than they did before.',
    },
    too_early: {
      title: 'Too early to tell',
      message:
        'A fair comparison needs enough answers on both sides of your start date.',
    },
  },
  periods: {
    before: 'Before',
    after: 'After',
    performance: 'Played like a {{rating}} player',
    countedAnswers: '{{answered}} of {{required}}',
    needed_zero: 'Enough answers',
    needed_one: '{{count}} answer short',
    needed_other: '{{count}} answers short',
  },
  correctCount: '{{correct}} of {{answered}} correct',
  change: {
    title: 'How big is the change?',
    points: 'rating points',
    worse: 'Worse',
    none: 'No change',
    better: 'Better',
    range:
      'Allowing for luck, your real change is very likely between {{lowerBound}} and {{upperBound}}.',
    conclusions: {
      improved: 'Even the low end is a gain.',
      no_clear_change: 'That still includes no change at all.',
      dropped: 'Even the high end is a loss.',
    },
  },
  nextStep: {
    label: 'What to do next',
    improved: {
      title: 'Keep doing what you’re doing',
      message:
        'Your reviews help it stick, and new questions will get harder to match you.',
    },
    no_clear_change: {
      title: 'Study on, then check again',
      message:
        'This doesn’t mean that studying failed. More new questions narrow the range, so that a real gain can show.',
    },
    dropped: {
      title: 'Go back over what you missed',
      message:
        'Start with the weakest topic below, then test yourself on new questions.',
    },
    answerMore: {
      title_one: 'Answer {{count}} more new question',
      title_other: 'Answer {{count}} more new questions',
      message:
        'Questions that you first answer on or after your start date count. Reviews don’t.',
    },
    pickLaterDate: {
      title: 'Move your start date later',
      message_one:
        'You’re {{count}} answer short before this date. Playing more can’t fill that gap; only a later date can.',
      message_other:
        'You’re {{count}} answers short before this date. Playing more can’t fill that gap; only a later date can.',
      action: 'Pick a later date',
    },
    setBaseline: {
      title: 'Set your starting point first',
      message_one:
        'Answer {{count}} more new question, then move your start date to the day after. From then on, your answers show what changed.',
      message_other:
        'Answer {{count}} more new questions, then move your start date to the day after. From then on, your answers show what changed.',
    },
  },
  topics: {
    title: 'Where to study next',
    order: 'Weakest first',
    recommended: 'Study next',
    empty:
      'Your topics appear here once you’ve answered a question in this subject.',
    loadFailed: 'We couldn’t load your topics',
  },
  method: {
    title: 'How this works',
    message:
      'Only first tries count, up to your latest 100 on each side of the date. Before and After are the ratings you played at, allowing for how hard the questions were, so they can differ from your current rating.',
  },
} as const;
