const preset = require('@react-native/jest-preset');

// Workers inherit the zone, so local dates are the same on every machine.
process.env.TZ = 'UTC';

// Name prefixes of the packages that publish ES modules, JSX or Flow.
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@invertase',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    fakeTimers: {
      enableGlobally: true,
      // Node's response bodies and React's scheduler need the real ones.
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${untranspiledPackages.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {displayName: 'scripts', roots: ['<rootDir>/scripts']},
  ],
  // With a cold cache, a file's first render also compiles React Native.
  testTimeout: 120_000,
};
