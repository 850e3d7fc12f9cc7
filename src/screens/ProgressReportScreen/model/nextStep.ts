import type {ProgressReport, ProgressVerdict} from '../../../shared/api';

export interface NextStep {
  kind:
    | Exclude<ProgressVerdict, 'too_early'>
    | 'answerMore'
    | 'pickLaterDate'
    | 'setBaseline';
  /** The first attempts that the step must add, or move before the start date. */
  answerCount: number;
}

export function getNextStep({
  verdict,
  before,
  after,
}: ProgressReport): NextStep {
  if (verdict !== 'too_early') {
    return {kind: verdict, answerCount: 0};
  }
  if (before.neededAnswerCount === 0) {
    return {kind: 'answerMore', answerCount: after.neededAnswerCount};
  }
  // A later date moves attempts from `after` to `before`, so it helps only if enough exist.
  const shortfall = before.neededAnswerCount - after.answered;
  return shortfall > 0
    ? {kind: 'setBaseline', answerCount: shortfall}
    : {kind: 'pickLaterDate', answerCount: before.neededAnswerCount};
}
