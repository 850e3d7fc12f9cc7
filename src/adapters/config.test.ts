import Config from 'react-native-config';
import {version} from '../../package.json';
import {readAppConfig} from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://api.example.com';
  Config.TERMS_URL = 'https://example.com/terms';
  Config.PRIVACY_URL = 'https://example.com/privacy';
});

test('reads the addresses and the package version', () => {
  expect(readAppConfig()).toEqual({
    apiUrl: 'https://api.example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    appVersion: version,
  });
});

test('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readAppConfig().apiUrl).toBe('https://api.example.com');
});

test.each(['API_URL', 'TERMS_URL', 'PRIVACY_URL'])(
  'names a missing %s',
  name => {
    delete Config[name];

    expect(readAppConfig).toThrow(`${name} is not set`);
  },
);
