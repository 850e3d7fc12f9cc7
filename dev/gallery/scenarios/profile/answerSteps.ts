import type {Step} from '../../scenario';

export const waitForCard: Step = {action: 'waitForText', text: 'Double-tap to'};

/** Answers the sample feed's first card. */
export const answerSteps: Step[] = [
  waitForCard,
  {action: 'doubleTap'},
  {action: 'press', name: 'Actium'},
];
