import type {ComponentType} from 'react';

import type {SendRequest} from '../api';
import {createRequiredContext} from '../context';
import type {AppleSignIn} from './appleSignIn';
import type {Billing} from './billing';
import type {Haptics, Links, ShareSheet} from './device';
import type {Network, OpenSocket} from './network';
import type {DateTimeDialogProps, ImagePicker} from './pickers';
import type {Push} from './push';
import type {KeyValueStorage, TokenStorage} from './storage';

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  appVersion: string;
}

/** Everything that the app needs from outside. An entry point passes it to `<App>`. */
export interface Services {
  config: AppConfig;
  fetch: SendRequest;
  openSocket: OpenSocket;
  network: Network;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  billing: Billing;
  push: Push;
  /** Null on a device without Apple sign-in. */
  appleSignIn: AppleSignIn | null;
  shareSheet: ShareSheet;
  imagePicker: ImagePicker;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  haptics: Haptics;
  links: Links;
  uses24HourClock: () => boolean;
  /** Returns a random UUID. */
  createId: () => string;
}

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
