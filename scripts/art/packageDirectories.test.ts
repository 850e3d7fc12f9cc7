import {findPackageDirectories} from './packageDirectories';

test.each([
  ['/app/node_modules/redux/dist/redux.js', 'redux', 'node_modules/redux'],
  ['/app/node_modules/@a/b/index.js', '@a/b', 'node_modules/@a/b'],
  [
    '/app/node_modules/@a/b/node_modules/c/index.js',
    'c',
    'node_modules/@a/b/node_modules/c',
  ],
  ['C:\\app\\node_modules\\redux\\index.js', 'redux', 'node_modules/redux'],
])('%s belongs to %s in %s', (modulePath, name, directory) => {
  expect([...findPackageDirectories([modulePath])]).toEqual([
    [name, directory],
  ]);
});

test('ignores the app’s own modules', () => {
  expect(findPackageDirectories(['/app/src/app/App.tsx']).size).toBe(0);
});
