import Config from 'react-native-config';
import {version} from '../../package.json';
import type {AppConfig} from '../shared/services';

function getRequiredVariable(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(
      `${name} is not set. Copy .env.example to .env and rebuild the native app.`,
    );
  }
  return value;
}

export function readAppConfig(): AppConfig {
  return {
    apiUrl: getRequiredVariable('API_URL').replace(/\/+$/, ''),
    termsUrl: getRequiredVariable('TERMS_URL'),
    privacyUrl: getRequiredVariable('PRIVACY_URL'),
    appVersion: version,
  };
}
