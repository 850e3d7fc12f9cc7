import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../shared/services';

/** Installed apps keep their data under this name, so it must never change. */
const DATABASE_NAME = 'witmark';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
