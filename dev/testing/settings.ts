import {createTestEnvironment, type TestEnvironment} from './environment';
import {flushRequests} from './feed';
import {createRootState} from './navigationStates';
import {renderApp, setAppState} from './renderApp';

export async function renderSettings(
  environment = createTestEnvironment(),
): Promise<TestEnvironment> {
  await renderApp(environment, createRootState({name: 'Settings'}));
  await flushRequests();
  return environment;
}

export async function returnFromBackground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
  await flushRequests();
}
