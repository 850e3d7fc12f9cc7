import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {DeviceProviders} from '../../src/app/providers/DeviceProviders';
import {UiProvider} from '../../src/shared/ui';
import type {FakeServices} from '../fakes';
import {createTestEnvironment} from './environment';

/** Renders a presentational component, without a navigator or a session. */
export function renderComponent(element: ReactElement): FakeServices {
  const {services} = createTestEnvironment();
  render(element, {
    wrapper: ({children}) => (
      <DeviceProviders services={services}>
        <UiProvider>{children}</UiProvider>
      </DeviceProviders>
    ),
  });
  return services;
}
