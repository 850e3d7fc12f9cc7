import {existsSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {name as componentName} from '../../app.json';
import {dependencies} from '../../package.json';
import {darkColors, lightColors} from '../../src/shared/theme/colors';
import {fonts} from '../../src/shared/theme/typography';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

function readXml(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName === 'uses-permission',
  });
  return parser.parse(readFileSync(filePath));
}

function listPermissions(
  manifestPath: string,
): {name: string; node?: string}[] {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

const {application} = readXml(MANIFEST_PATH).manifest;

test('requests only the permissions in use', () => {
  const requested = listPermissions(MANIFEST_PATH).filter(
    ({node}) => node !== 'remove',
  );

  expect(requested.map(({name}) => name)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
    'android.permission.VIBRATE',
  ]);
});

test('keeps or removes every permission in an npm package’s manifest', () => {
  const packagePermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(listPermissions);

  expect(listPermissions(MANIFEST_PATH).map(({name}) => name)).toEqual(
    expect.arrayContaining(packagePermissions.map(({name}) => name)),
  );
});

test('opens witmark:// links', () => {
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({data: {scheme: 'witmark'}}),
  );
});

test('requests the photo picker’s backport', () => {
  expect(application.service).toContainEqual(
    expect.objectContaining({
      'meta-data': {name: 'photopicker_activity:0:required', value: ''},
    }),
  );
});

test('the declared Notifee repository contains app.notifee:core', () => {
  const repositoryPath = readFileSync('android/build.gradle', 'utf8').match(
    /notifeeRepositoryUrl = uri\("(.+)"\)/,
  )?.[1];

  expect(existsSync(`android/${repositoryPath}/app/notifee/core`)).toBe(true);
});

test('disables backups', () => {
  expect(application.allowBackup).toBe('false');
});

test.each(Object.values(fonts))('has an exact copy of %s', fontName => {
  const original = readFileSync(`assets/fonts/${fontName}.ttf`);
  const copy = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${fontName}.ttf`);

  expect(copy.equals(original)).toBe(true);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('%s/colors.xml matches the theme', (directory, colors) => {
  expect(
    readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`).resources.color,
  ).toEqual([
    {name: 'background', '#text': colors.background},
    {name: 'primary', '#text': colors.primary},
  ]);
});

test('starts the component that app.json names', () => {
  expect(
    readFileSync(`${MAIN_DIRECTORY}/java/app/witmark/MainActivity.kt`, 'utf8'),
  ).toContain(`getMainComponentName(): String = "${componentName}"`);
});
