import type {InitialState} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {
  TestEnvironment,
  TestEnvironmentOptions,
} from '../testing/environment';
import type {UserStep} from './steps';

/** Changes the fakes or the in-memory API while the app runs. */
export interface RunStep {
  action: 'run';
  run(environment: TestEnvironment): unknown;
}

export type Step = UserStep | RunStep;

export const goOffline: RunStep = {
  action: 'run',
  run: ({services}) => services.network.setOnline(false),
};

interface BaseScenario extends TestEnvironmentOptions {
  /** `area/state`, such as `feed/reveal-correct`. */
  name: string;
  /** Runs before the first render, and may be asynchronous. */
  setUp?(environment: TestEnvironment): unknown;
  steps?: Step[];
}

/** A component on its own, inside the providers that shared controls need. */
export interface ComponentScenario extends BaseScenario {
  render(): ReactElement;
}

/** The whole app on the in-memory API. */
export interface AppScenario extends BaseScenario {
  initialNavigationState?: InitialState;
}

export type Scenario = ComponentScenario | AppScenario;
