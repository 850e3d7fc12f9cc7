import {Mutex} from 'async-mutex';

import type {KeyValueStorage} from '../../../shared/services';

/** One user's keys in the device's storage. They outlive a sign-out. */
export interface AccountStorage extends Omit<KeyValueStorage, 'getAllKeys'> {
  /** Removes all of the user's keys. Later writes reject, so none can restore a key. */
  eraseAll(): Promise<void>;
}

export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): AccountStorage {
  const prefix = `account/${userId}/`;
  const mutex = new Mutex();
  let isErased = false;

  return {
    getItem: key => mutex.runExclusive(() => storage.getItem(prefix + key)),
    removeItem: key =>
      mutex.runExclusive(() => storage.removeItem(prefix + key)),
    setItem: (key, value) =>
      mutex.runExclusive(() => {
        if (isErased) {
          throw new Error(`write of key=${key} for erased userId=${userId}`);
        }
        return storage.setItem(prefix + key, value);
      }),
    eraseAll: () =>
      mutex.runExclusive(async () => {
        isErased = true;
        const keys = await storage.getAllKeys();
        await Promise.all(
          keys
            .filter(key => key.startsWith(prefix))
            .map(key => storage.removeItem(key)),
        );
      }),
  };
}
