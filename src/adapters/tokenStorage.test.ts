import storage from '@react-native-async-storage/async-storage/jest';
import {setGenericPassword} from 'react-native-keychain';
import {createTokenStorage} from './tokenStorage';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  setGenericPassword: jest.fn(async (username, password, {service}) => {
    mockEntries.set(service, {service, username, password});
    return {service};
  }),
  getGenericPassword: jest.fn(
    async ({service}) => mockEntries.get(service) ?? false,
  ),
  resetGenericPassword: jest.fn(async ({service}) =>
    mockEntries.delete(service),
  ),
}));

const tokens = {accessToken: 'access', refreshToken: 'refresh', userId: 'user'};

beforeEach(async () => {
  mockEntries.clear();
  await storage.clear();
});

test('loads null on a fresh install', async () => {
  expect(await createTokenStorage(storage).load()).toBeNull();
});

describe('with saved tokens', () => {
  beforeEach(() => createTokenStorage(storage).save(tokens));

  test('loads them on the next launch', async () => {
    expect(await createTokenStorage(storage).load()).toEqual(tokens);
  });

  test('loads null after clear', async () => {
    await createTokenStorage(storage).clear();

    expect(await createTokenStorage(storage).load()).toBeNull();
  });

  test('loads null after a reinstall', async () => {
    await storage.clear();

    expect(await createTokenStorage(storage).load()).toBeNull();
  });

  test('deletes them from the keychain after a reinstall', async () => {
    await storage.clear();

    await createTokenStorage(storage).load();

    expect(mockEntries.size).toBe(0);
  });

  test('binds them to this device', () => {
    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });
});
