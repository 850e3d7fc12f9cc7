import type {ReactElement} from 'react';

import type {UserStep} from './steps';

/** A component on its own, inside the providers that shared controls need. */
export interface ComponentScenario {
  /** `area/state`, such as `feed/reveal-correct`. */
  name: string;
  render(): ReactElement;
  steps?: UserStep[];
}

export type Scenario = ComponentScenario;
