import '../web/shareAssetRegistry';

import type {ReactElement} from 'react';

import {App} from '../../src/app';
import {createTestEnvironment} from '../testing/environment';
import {ComponentProviders} from '../web/ComponentProviders';
import {renderPage} from '../web/renderPage';
import {listControlViolations} from './listControlViolations';
import {loadScenarios} from './loadScenarios';
import {ScenarioList} from './ScenarioList';

const scenarios = loadScenarios();
const openName = new URLSearchParams(location.search).get('scenario');
const scenario = scenarios.find(({name}) => name === openName);
const environment = createTestEnvironment(scenario);

function GalleryPage(): ReactElement {
  if (scenario && !('render' in scenario)) {
    return (
      <App
        services={environment.services}
        initialNavigationState={scenario.initialNavigationState}
      />
    );
  }
  return (
    <ComponentProviders services={environment.services}>
      {scenario ? <scenario.render /> : <ScenarioList scenarios={scenarios} />}
    </ComponentProviders>
  );
}

async function renderGallery(): Promise<void> {
  await scenario?.setUp?.(environment);
  await renderPage(<GalleryPage />);
}

async function runStep(stepIndex: number): Promise<void> {
  const step = scenario?.steps?.[stepIndex];
  if (step?.action === 'run') {
    await step.run(environment);
  }
}

window.gallery = {
  scenarios: scenarios.map(({name, steps = []}) => ({
    name,
    steps: steps.map(step => (step.action === 'run' ? {action: 'run'} : step)),
  })),
  rendered: renderGallery(),
  runStep,
  listControlViolations,
};
