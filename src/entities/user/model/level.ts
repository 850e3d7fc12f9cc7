import type {TFunction} from 'i18next';

import type {User} from '../../../shared/api';

export const ANSWERS_PER_LEVEL = 25;
const MAX_LEVEL = 99;

type UserLevel = Pick<User, 'level' | 'answersToNextLevel'>;

/** The answers given toward the next level. The top level counts as full. */
export function countLevelAnswers({answersToNextLevel}: UserLevel): number {
  return ANSWERS_PER_LEVEL - (answersToNextLevel ?? 0);
}

/** The level and its progress after one more answer. */
export function addLevelAnswer({
  level,
  answersToNextLevel,
}: UserLevel): UserLevel {
  if (answersToNextLevel !== null && answersToNextLevel > 1) {
    return {level, answersToNextLevel: answersToNextLevel - 1};
  }
  return level + 1 < MAX_LEVEL
    ? {level: level + 1, answersToNextLevel: ANSWERS_PER_LEVEL}
    : {level: MAX_LEVEL, answersToNextLevel: null};
}

/** "13 answers to level 36", or "Top level". */
export function describeNextLevel(
  t: TFunction,
  {level, answersToNextLevel}: UserLevel,
): string {
  return answersToNextLevel === null
    ? t('profile.topLevel')
    : t('profile.answersToLevel', {
        count: answersToNextLevel,
        level: level + 1,
      });
}
