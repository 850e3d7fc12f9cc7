import {CrashScreen} from '../../../src/screens/CrashScreen';
import type {Scenario} from '../scenario';
import {ignoreEvent} from './kit/ignoreEvent';

export const scenarios: Scenario[] = [
  {name: 'launch/loading', setUp: ({api}) => api.stallRoute('GET /me')},
  {
    name: 'launch/error',
    setUp: ({api}) => api.refuseRoute('GET /me', 'internal_error'),
  },
  {
    name: 'launch/offline',
    setUp: ({services}) => services.network.setOnline(false),
  },
  {
    name: 'launch/crash',
    render: () => <CrashScreen error={null} resetErrorBoundary={ignoreEvent} />,
  },
];
