export const profile = {
  answersToLevel_one: '{{count}} answer to level {{level}}',
  answersToLevel_other: '{{count}} answers to level {{level}}',
  topLevel: 'Top level',
} as const;
