import type {Category} from '../../../api/schema.gen';

export const profile = {
  answersToLevel_one: '{{count}} answer to level {{level}}',
  answersToLevel_other: '{{count}} answers to level {{level}}',
  topLevel: 'Top level',
  answeredCount: '{{answered}} answered',
  loadFailed: 'We couldn’t load your ratings.',
  radarLabel:
    'Chart of your ratings in every subject. The list below has each one.',
  blank: {
    title: 'A blank sheet',
    message: 'Answer a challenge to make your first\u00A0mark.',
  },
  summary: {
    answered: 'Answered',
    rated: 'Rated',
    ratedCount: '{{rated}} of {{total}}',
    best: 'Best: {{category}}',
    noBest: 'Best subject',
    noValue: '–',
  },
  provisional: {
    rating: '{{rating}}?',
    label: 'Provisional',
    explanation:
      'A rating with a question mark is provisional. It comes from fewer than 20 answers, so it can still move a lot.',
  },
  playCategory: 'Play this subject',
  history: {
    title: 'Rating history',
    accuracy: '{{percent}} correct',
    graphLabel:
      'Graph of your rating. It started at {{initial}} and is now {{current}}.',
    rating: 'Rating',
    firstAttemptRating: 'First-try rating',
    firstAttemptExplanation:
      'Your first-try rating leaves out reviews, so it shows how you do on questions you’ve never seen.',
    loadFailed: 'We couldn’t load this subject.',
  },
  attempts: {
    title_one: 'Last answer',
    title_other: 'Last {{count}} answers',
    correct: 'Correct',
    wrong: 'Wrong',
    hint: 'Shows the explanation',
    ratingAfter: 'Took your rating to {{rating}}',
    revised:
      'The options have changed since you answered, so your pick isn’t shown.',
  },
  unrated: {
    hint: 'No answers yet',
    title: 'Make your first mark',
    message:
      'One answer gives you a rating here. Everyone starts at {{rating}}.',
  },
  shortCategories: {
    life_sciences: 'Life Sci.',
    physical_sciences: 'Physical Sci.',
    medicine_and_health: 'Medicine',
    mathematics: 'Math',
    technology: 'Technology',
    engineering: 'Engineering',
    history: 'History',
    geography: 'Geography',
    law_and_government: 'Law',
    business_and_economics: 'Business',
    psychology_and_social_sciences: 'Psychology',
    philosophy_and_religion: 'Philosophy',
    language_and_linguistics: 'Language',
    literature: 'Literature',
    arts: 'Arts',
    film_and_tv: 'Film and TV',
    music: 'Music',
    gaming: 'Gaming',
    sports: 'Sports',
    food_and_drink: 'Food',
    lifestyle_and_culture: 'Lifestyle',
    general_knowledge: 'General',
  } satisfies Record<Category, string>,
} as const;
