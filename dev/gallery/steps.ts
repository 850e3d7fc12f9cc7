/** A string matches a substring in any letter case. */
type TextPattern = string | RegExp;

type Role =
  'button' | 'checkbox' | 'link' | 'menuitem' | 'radio' | 'switch' | 'tab';

/** An action that the screenshot script performs with touch input. */
export type UserStep =
  | {action: 'press'; name: TextPattern; role?: Role}
  | {action: 'doubleTap'}
  | {action: 'swipe'; direction: 'up' | 'down' | 'left' | 'right'}
  | {action: 'fill'; label: TextPattern; text: string}
  | {action: 'scrollToEnd'}
  | {action: 'scrollToText'; text: TextPattern}
  | {action: 'waitForText'; text: TextPattern};

/** A scenario as the screenshot script sees it: functions stay in the page. */
export interface ScenarioSummary {
  name: string;
  steps: (UserStep | {action: 'run'})[];
}

declare global {
  interface Window {
    gallery: {
      scenarios: ScenarioSummary[];
      /** Resolves once the page has been set up and handed to React. */
      rendered: Promise<void>;
      /** Calls the function of the open scenario's `run` step. */
      runStep(stepIndex: number): Promise<void>;
      listControlViolations(): string[];
    };
  }
}
