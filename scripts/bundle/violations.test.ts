import {findBundleViolations} from './violations';

test.each([
  'dev/fakes/billing.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', modulePath => {
  expect(
    findBundleViolations({modulePaths: [modulePath], bytecodeBytes: 1}),
  ).toEqual([expect.stringContaining(modulePath)]);
});

test("accepts a library's own dev directory", () => {
  const modulePaths = ['index.js', 'node_modules/library/dev/index.js'];
  expect(findBundleViolations({modulePaths, bytecodeBytes: 1})).toEqual([]);
});

test.each([
  [6_000_000, 0],
  [6_000_001, 1],
])(
  '%d bytes of bytecode yield %d violations',
  (bytecodeBytes, expectedCount) => {
    expect(findBundleViolations({modulePaths: [], bytecodeBytes})).toHaveLength(
      expectedCount,
    );
  },
);
