import {Linking} from 'react-native';
import type {Links} from '../shared/services';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
