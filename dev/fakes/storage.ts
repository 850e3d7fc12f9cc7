import type {KeyValueStorage, TokenStorage} from '../../src/shared/services';

export const FAKE_TOKENS_KEY = 'fake/tokens';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While true, writes reject as on a full disk. */
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`write of key=${key} failed: storage is full`);
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}

/** Stands in for the keychain, with the tokens in plain `storage`. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    load: async () =>
      JSON.parse((await storage.getItem(FAKE_TOKENS_KEY)) ?? 'null'),
    save: tokens => storage.setItem(FAKE_TOKENS_KEY, JSON.stringify(tokens)),
    clear: () => storage.removeItem(FAKE_TOKENS_KEY),
  };
}
