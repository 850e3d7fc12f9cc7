export const streak = {
  length_zero: 'Start a streak',
  length_one: '{{count}}-day streak',
  length_other: '{{count}}-day streak',
  today: {
    complete: 'Today is done',
    extend: 'One answer today keeps it',
    start: 'It takes one answer',
  },
  calendarTitle: 'Last {{weekCount}} weeks',
  longest_one: 'Longest: {{count}} day',
  longest_other: 'Longest: {{count}} days',
  week_zero: 'Week of {{date}}: not played',
  week_one: 'Week of {{date}}: played on {{weekdays}}',
  week_other: 'Week of {{date}}: played on {{weekdays}}',
  hint: 'Shows the calendar',
  loadFailed: 'We couldn’t load your streak',
  play: 'Play today’s challenge',
} as const;
