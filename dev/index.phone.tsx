// The entry of debug builds: the native adapters, with a fake store.
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {createNativeServices} from '../src/adapters';
import {App} from '../src/app';
import {DevServerClient} from './DevServerClient';
import {FakeBilling} from './fakes/FakeBilling';

const nativeServices = createNativeServices();
const devServer = new DevServerClient(nativeServices.config.apiUrl);
const services = {
  ...nativeServices,
  billing: new FakeBilling(nativeServices.storage, devServer),
};

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
