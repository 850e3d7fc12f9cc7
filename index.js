import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {createNativeServices} from './src/adapters';
import {App} from './src/app';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
