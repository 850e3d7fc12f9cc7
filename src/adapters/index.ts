import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {openWebSocket, type Services} from '../shared/services';
import {createAppleSignIn} from './appleSignIn/createAppleSignIn';
import {unavailableBilling} from './billing';
import {readAppConfig} from './config';
import {createId} from './createId';
import {AndroidDateTimeDialog} from './dateTime/AndroidDateTimeDialog';
import {IosDateTimeDialog} from './dateTime/IosDateTimeDialog';
import {haptics} from './haptics';
import {imagePicker} from './imagePicker';
import {links} from './links';
import {createNetwork} from './network';
import {createPush} from './push/createPush';
import {shareSheet} from './shareSheet';
import {createStorage} from './storage';
import {createTokenStorage} from './tokenStorage';

/** Call once, at the top level of an entry point. */
export function createNativeServices(): Services {
  const config = readAppConfig();
  const storage = createStorage();
  return {
    config,
    fetch: request => fetch(request),
    openSocket: openWebSocket,
    network: createNetwork(config.apiUrl),
    storage,
    tokenStorage: createTokenStorage(storage),
    billing: unavailableBilling,
    push: createPush(storage),
    appleSignIn: createAppleSignIn(),
    shareSheet,
    imagePicker,
    DateTimeDialog:
      Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog,
    haptics,
    links,
    uses24HourClock,
    createId,
  };
}
