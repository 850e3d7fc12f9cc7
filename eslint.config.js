const reactNativeConfig = require('@react-native/eslint-config/flat');

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const missingIntlApis = [
  'DisplayNames',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
].map(property => ({
  object: 'Intl',
  property,
  message: 'Hermes does not implement it.',
}));

const signDisplayOption = {
  selector: 'Property[key.name="signDisplay"]',
  message: 'Hermes on iOS does not implement signDisplay.',
};

const colorPattern = String.raw`/(^|\s)#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const colorLiteral = {
  selector: `Literal[value=${colorPattern}], TemplateElement[value.raw=${colorPattern}]`,
  message: 'Define the color in src/shared/theme.',
};

module.exports = [
  {ignores: ['.output', 'android', 'coverage', 'ios', 'server', '**/*.gen.*']},
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': ['error', ...missingIntlApis],
      'no-restricted-syntax': ['error', signDisplayOption, colorLiteral],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/shared/theme/**/*.{ts,tsx}'],
    rules: {'no-restricted-syntax': ['error', signDisplayOption]},
  },
];
