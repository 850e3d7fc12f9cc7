import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('opens the database that earlier releases wrote', async () => {
  await createAsyncStorage('witmark').setItem('key', 'value');

  expect(await createStorage().getItem('key')).toBe('value');
});
