type Variables = Record<string, string | undefined>;

const ADDRESS_NAMES = ['API_URL', 'TERMS_URL', 'PRIVACY_URL'];

const ANDROID_SIGNING_NAMES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

function isHttpsUrl(value = ''): boolean {
  return value.startsWith('https://') && URL.canParse(value);
}

/** Checks the file that react-native-config compiles into the app. */
export function findEnvFileErrors(variables: Variables): string[] {
  const invalidNames = ADDRESS_NAMES.filter(
    name => !isHttpsUrl(variables[name]),
  );
  const unknownNames = Object.keys(variables).filter(
    name => !ADDRESS_NAMES.includes(name),
  );
  return [
    ...invalidNames.map(
      name => `${name} must be an https URL, but is "${variables[name] ?? ''}"`,
    ),
    ...unknownNames.map(
      name =>
        `${name} is not an app setting, and its value would ship in the app`,
    ),
  ];
}

export function findAndroidSigningErrors(variables: Variables): string[] {
  return ANDROID_SIGNING_NAMES.filter(name => !variables[name]).map(
    name => `the environment variable ${name} is not set`,
  );
}
