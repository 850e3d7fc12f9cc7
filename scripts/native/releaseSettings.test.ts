import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {findAndroidSigningErrors, findEnvFileErrors} from './releaseSettings';

const addresses = {
  API_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

test('accepts three https addresses', () => {
  expect(findEnvFileErrors(addresses)).toEqual([]);
});

test.each([
  undefined,
  '',
  'https://',
  'api.example.com',
  'http://api.example.com',
])('rejects API_URL=%s', value => {
  expect(findEnvFileErrors({...addresses, API_URL: value})).toEqual([
    expect.stringContaining('API_URL must be an https URL'),
  ]);
});

test('rejects every value of .env.example', () => {
  const variables = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(findEnvFileErrors({...variables})).toHaveLength(3);
});

test('rejects any other variable without printing its value', () => {
  expect(findEnvFileErrors({...addresses, JWT_SECRET: 'hunter2'})).toEqual([
    'JWT_SECRET is not an app setting, and its value would ship in the app',
  ]);
});

test('names only the missing signing variable', () => {
  expect(
    findAndroidSigningErrors({
      ANDROID_KEYSTORE_PATH: 'upload.jks',
      ANDROID_KEYSTORE_PASSWORD: 'password',
      ANDROID_KEY_PASSWORD: 'password',
    }),
  ).toEqual(['the environment variable ANDROID_KEY_ALIAS is not set']);
});
