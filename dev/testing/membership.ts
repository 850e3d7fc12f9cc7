import {createTestEnvironment, type TestEnvironment} from './environment';
import {flushRequests, renderApp} from './renderApp';
import {createRootState} from './navigationStates';

export const BUY_YEARLY = 'Buy yearly for $29.99';

export async function openMembership(
  environment = createTestEnvironment(),
): Promise<TestEnvironment> {
  await renderApp(environment, createRootState({name: 'Membership'}));
  await flushRequests();
  return environment;
}
