import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage, TokenStorage} from '../shared/services';

const SERVICE = 'app.witmark.tokens';

/**
 * iOS keeps keychain entries after an uninstall, but deletes `storage`.
 * Without this key, an entry belongs to an earlier installation.
 */
const HAS_SAVED_TOKENS_KEY = 'device/hasSavedTokens';

async function clearKeychain(): Promise<void> {
  await resetGenericPassword({service: SERVICE});
}

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    async load() {
      if ((await storage.getItem(HAS_SAVED_TOKENS_KEY)) === null) {
        await clearKeychain();
        return null;
      }
      const entry = await getGenericPassword({service: SERVICE});
      return entry ? JSON.parse(entry.password) : null;
    },

    async save(tokens) {
      await setGenericPassword('session', JSON.stringify(tokens), {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(HAS_SAVED_TOKENS_KEY, 'true');
    },

    clear: clearKeychain,
  };
}
