import {v4 as createUuid} from 'uuid';

import {version} from '../../package.json';
import type {SendRequest} from '../../src/shared/api';
import type {
  AppleCredential,
  KeyValueStorage,
  OpenSocket,
  Services,
} from '../../src/shared/services';
import {
  FakeHaptics,
  FakeImagePicker,
  FakeLinks,
  FakeShareSheet,
} from './device';
import {FakeAppleSignIn} from './FakeAppleSignIn';
import {FakeBilling, type ReceiptIssuer} from './FakeBilling';
import {FakeDateTimeDialog} from './FakeDateTimeDialog';
import {FakeNetwork} from './FakeNetwork';
import {FakePush} from './FakePush';
import {createFakeTokenStorage} from './storage';

/** What the fakes talk to: the dev server, or the in-memory API. */
export interface Backend extends ReceiptIssuer {
  apiUrl: string;
  fetch: SendRequest;
  openSocket: OpenSocket;
  issueAppleCredential: () => Promise<AppleCredential>;
}

/** Services whose fakes expose their controls and records. */
export interface FakeServices extends Services {
  network: FakeNetwork;
  billing: FakeBilling;
  push: FakePush;
  appleSignIn: FakeAppleSignIn | null;
  shareSheet: FakeShareSheet;
  imagePicker: FakeImagePicker;
  haptics: FakeHaptics;
  links: FakeLinks;
}

/** `storage` also holds the tokens and the store's subscription. */
export function createFakeServices(
  backend: Backend,
  storage: KeyValueStorage,
): FakeServices {
  const network = new FakeNetwork();
  return {
    config: {
      apiUrl: backend.apiUrl,
      termsUrl: 'https://witmark.example/terms',
      privacyUrl: 'https://witmark.example/privacy',
      appVersion: version,
    },
    fetch: network.wrapFetch(backend.fetch),
    openSocket: backend.openSocket,
    network,
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    billing: new FakeBilling(storage, backend),
    push: new FakePush(),
    appleSignIn: new FakeAppleSignIn(backend.issueAppleCredential),
    shareSheet: new FakeShareSheet(),
    imagePicker: new FakeImagePicker(),
    DateTimeDialog: FakeDateTimeDialog,
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    uses24HourClock: () => false,
    createId: () => createUuid(),
  };
}
