export const streak = {
  length_zero: 'No streak yet',
  length_one: '{{count}}-day streak',
  length_other: '{{count}}-day streak',
  today: {
    complete: 'Today is done',
    extend: 'Answer one challenge today to keep it going',
    start: 'Answer one challenge today to start one',
  },
  calendarTitle: 'Last {{weekCount}} weeks',
  longest_one: 'Longest: {{count}} day',
  longest_other: 'Longest: {{count}} days',
  week_zero: 'Week of {{date}}: not played',
  week_one: 'Week of {{date}}: played on {{weekdays}}',
  week_other: 'Week of {{date}}: played on {{weekdays}}',
  play: 'Play today’s challenge',
} as const;
