import type {PushPermission} from '../../src/shared/services';
import type {BillingOutcome} from '../fakes/FakeBilling';

/** The state of the simulated device, shared by the dev panel and the app. */
export interface PreviewSettings {
  isOffline: boolean;
  billingOutcome: BillingOutcome;
  pushPermission: PushPermission;
  /** The Apple account that the device is signed in to. */
  appleSubject: string;
}

const SETTINGS_KEY = 'fake/settings';

const defaultSettings: PreviewSettings = {
  isOffline: false,
  billingOutcome: 'succeed',
  pushPermission: 'undetermined',
  appleSubject: 'preview-user',
};

export function loadSettings(): PreviewSettings {
  return {
    ...defaultSettings,
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify({...loadSettings(), ...changes}),
  );
  // The browser notifies every window except the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', {key: SETTINGS_KEY}));
}

/** Returns the function that unsubscribes. */
export function subscribeToSettings(listener: () => void): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === SETTINGS_KEY) {
      listener();
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
