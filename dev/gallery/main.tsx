import '../web/shareAssetRegistry';

import type {ReactElement} from 'react';

import {ComponentProviders} from '../web/ComponentProviders';
import {renderPage} from '../web/renderPage';
import {loadScenarios} from './loadScenarios';
import {ScenarioList} from './ScenarioList';

const scenarios = loadScenarios();
const openName = new URLSearchParams(location.search).get('scenario');
const scenario = scenarios.find(({name}) => name === openName);

function createPage(): ReactElement {
  return (
    <ComponentProviders>
      {scenario ? <scenario.render /> : <ScenarioList scenarios={scenarios} />}
    </ComponentProviders>
  );
}

window.gallery = {
  scenarios: scenarios.map(({name, steps = []}) => ({name, steps})),
  rendered: renderPage(createPage()),
  runStep: () => Promise.resolve(),
};
