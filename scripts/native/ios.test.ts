import {readFileSync} from 'node:fs';
import {parse as parsePlist, type PlistObject} from 'plist';
import {name as componentName} from '../../app.json';
import {version} from '../../package.json';
import {fonts} from '../../src/shared/theme/typography';

const project = readFileSync('ios/Witmark.xcodeproj/project.pbxproj', 'utf8');
const info = parsePlist(
  readFileSync('ios/Witmark/Info.plist', 'utf8'),
) as PlistObject;
const fontFileNames = Object.values(fonts).map(name => `${name}.ttf`);

test('registers the theme’s fonts and the icon font', () => {
  expect(info.UIAppFonts).toEqual(
    [...fontFileNames, 'MaterialDesignIcons.ttf'].sort(),
  );
});

test.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  },
);

test('declares the scene delegate that iOS 27 requires', () => {
  expect(info.UIApplicationSceneManifest).toHaveProperty(
    'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
});

test.each(['AppDelegate.swift', 'SceneDelegate.swift'])(
  'compiles %s',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Sources */,`);
  },
);

test('opens witmark:// links', () => {
  expect(info.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['witmark']},
  ]);
});

test('declares only the usage descriptions in use', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSPhotoLibraryUsageDescription']);
});

test('both configurations have the package version', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('starts the component that app.json names', () => {
  expect(readFileSync('ios/Witmark/SceneDelegate.swift', 'utf8')).toContain(
    `withModuleName: "${componentName}"`,
  );
});
