import {v4 as createUuid} from 'uuid';

import {
  openWebSocket,
  type ImagePicker,
  type PushPermission,
} from '../../src/shared/services';
import type {DevServerClient} from '../DevServerClient';
import {
  createFakeServices,
  FakePush,
  type Backend,
  type FakeServices,
} from '../fakes';
import {browserImagePicker, browserStorage} from './browserServices';
import {loadSettings, subscribeToSettings, updateSettings} from './settings';

export interface PreviewServices extends Omit<FakeServices, 'imagePicker'> {
  imagePicker: ImagePicker;
}

declare global {
  interface Window {
    /** For the dev panel and the end-to-end tests. */
    preview: {services: PreviewServices; updateSettings: typeof updateSettings};
  }
}

/** Keeps the result of the permission prompt across reloads, as a phone does. */
class PersistentPush extends FakePush {
  override async requestPermission(): Promise<PushPermission> {
    const pushPermission = await super.requestPermission();
    updateSettings({pushPermission});
    return pushPermission;
  }
}

function createBackend(devServer: DevServerClient): Backend {
  return {
    apiUrl: devServer.url,
    fetch: request => fetch(request),
    openSocket: openWebSocket,
    getCurrentTime: () => devServer.getCurrentTime(),
    issueReceipt: request => devServer.issueReceipt(request),
    issueAppleCredential: () =>
      devServer.issueAppleCredential({
        subject: loadSettings().appleSubject,
        nonce: createUuid(),
      }),
  };
}

export function createPreviewServices(
  devServer: DevServerClient,
): PreviewServices {
  const services = {
    ...createFakeServices(createBackend(devServer), browserStorage),
    imagePicker: browserImagePicker,
    push: new PersistentPush(),
  };
  services.links.initialUrl = new URLSearchParams(location.search).get('link');

  // Not navigator.onLine: a computer without a network still reaches its own dev server.
  let isBrowserOnline = true;

  function applySettings(): void {
    const settings = loadSettings();
    services.billing.outcome = settings.billingOutcome;
    services.push.permission = settings.pushPermission;
    services.network.setOnline(isBrowserOnline && !settings.isOffline);
  }

  function applyConnectionEvent(event: Event): void {
    isBrowserOnline = event.type === 'online';
    applySettings();
  }

  applySettings();
  subscribeToSettings(applySettings);
  window.addEventListener('online', applyConnectionEvent);
  window.addEventListener('offline', applyConnectionEvent);
  return services;
}
