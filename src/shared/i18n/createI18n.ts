import {createInstance, type i18n} from 'i18next';
import {en} from './locales/en';

declare module 'i18next' {
  /** Makes the compiler check every key and its interpolation parameters. */
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Creates the instance for `I18nextProvider`. It is ready synchronously. */
export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: {escapeValue: false},
  });
  instance.init();
  return instance;
}
