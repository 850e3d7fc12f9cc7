import {createTestEnvironment, type TestEnvironment} from './environment';
import {flushRequests} from './feed';
import {createRootState} from './navigationStates';
import {renderApp} from './renderApp';

export const BUY_YEARLY = 'Buy yearly for $29.99';

export async function openMembership(
  environment = createTestEnvironment(),
): Promise<TestEnvironment> {
  await renderApp(environment, createRootState({name: 'Membership'}));
  await flushRequests();
  return environment;
}
