import type {TFunction} from 'i18next';

import type {User} from '../../../shared/api';

export const ANSWERS_PER_LEVEL = 25;

type UserLevel = Pick<User, 'level' | 'answersToNextLevel'>;

/** The answers given toward the next level. The top level counts as full. */
export function countLevelAnswers({answersToNextLevel}: UserLevel): number {
  return ANSWERS_PER_LEVEL - (answersToNextLevel ?? 0);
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
