import type {Scenario} from './scenario';

interface ScenarioModules {
  (key: string): {scenarios: Scenario[]};
  keys(): string[];
}

declare const require: {
  context(
    directory: string,
    isRecursive: boolean,
    filter: RegExp,
  ): ScenarioModules;
};

/** Collects the files in `scenarios/`. Its subdirectories hold their helpers. */
export function loadScenarios(): Scenario[] {
  const modules = require.context('./scenarios', false, /\.tsx?$/);
  return modules.keys().flatMap(key => modules(key).scenarios);
}
