const {readdirSync} = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const layers = ['app', 'screens', 'features', 'entities', 'shared'];

const downwardImportZones = layers.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: layers.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
  message: `Imports run downward: ${layers.join(', ')}.`,
}));

const slices = readdirSync(path.join(__dirname, 'src'), {recursive: true})
  .map(entry => `src/${entry.replaceAll(path.sep, '/')}`)
  .filter(entry => /^src\/(screens|features|entities)\/[^/.]+$/.test(entry));

const sliceIndexZones = slices.map(slice => ({
  target: ['src/app', ...slices.filter(other => other !== slice)],
  from: slice,
  except: ['./index.ts'],
  message: `Import from ${slice}/index.ts.`,
}));

const entryPointZones = [
  {
    target: layers.map(layer => `src/${layer}`),
    from: 'src/adapters',
    message: 'Only an entry point imports the native adapters.',
  },
  {
    target: 'src/adapters',
    from: 'src',
    except: ['./adapters', './shared'],
    message: 'An adapter depends on src/shared alone.',
  },
  {
    target: ['src', 'index.js'],
    from: ['dev', 'e2e', 'scripts'],
    message: 'The release must work without development code.',
  },
];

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
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx', '.js']}),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...downwardImportZones,
            ...sliceIndexZones,
            ...entryPointZones,
          ],
        },
      ],
      'no-restricted-imports': ['error', 'react-dom', 'react-native-web'],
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
