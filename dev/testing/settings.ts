import {createTestEnvironment, type TestEnvironment} from './environment';
import {flushRequests, renderApp} from './renderApp';
import {createRootState} from './navigationStates';

export async function renderSettings(
  environment = createTestEnvironment(),
): Promise<TestEnvironment> {
  await renderApp(environment, createRootState({name: 'Settings'}));
  await flushRequests();
  return environment;
}
