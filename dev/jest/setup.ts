import {setUpTests} from 'react-native-reanimated';

import {FileReader} from './FileReader';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
Object.assign(globalThis, {FileReader});
