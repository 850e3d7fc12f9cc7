// Writes assets/licenses.json. After a dependency changes, run
// `npm run bundle && npx tsx scripts/art/licenses.ts`.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {findPackageDirectories} from './packageDirectories';

interface LicenseSource {
  name: string;
  license: string;
  textPath: string;
}

const ASSET_SOURCES: LicenseSource[] = [
  {
    name: 'Bricolage Grotesque',
    license: 'OFL-1.1',
    textPath: 'assets/fonts/BricolageGrotesque-LICENSE.txt',
  },
  {
    name: 'Figtree',
    license: 'OFL-1.1',
    textPath: 'assets/fonts/Figtree-LICENSE.txt',
  },
  {
    name: 'Fluent Emoji',
    license: 'MIT',
    textPath: 'assets/notices/fluent-emoji.txt',
  },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    textPath: 'assets/notices/material-design-icons.txt',
  },
];

const SOURCE_MAP_PATHS = [
  '.output/bundles/android.js.map',
  '.output/bundles/ios.js.map',
];

const META_LICENSE_PATH = 'node_modules/react-native/LICENSE';

/** Notices for the packages that publish no license file. */
const SUPPLIED_TEXT_PATHS: Record<string, string> = {
  '@react-native-async-storage/async-storage':
    'assets/notices/async-storage.txt',
  '@react-native/assets-registry': META_LICENSE_PATH,
  '@react-native/js-polyfills': META_LICENSE_PATH,
  '@react-native/normalize-colors': META_LICENSE_PATH,
  '@react-native/virtualized-lists': META_LICENSE_PATH,
  'fast-base64-decode': 'assets/notices/fast-base64-decode.txt',
  'metro-runtime': META_LICENSE_PATH,
};

function readModulePaths(sourceMapPath: string): string[] {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function findPackageSource(name: string, directory: string): LicenseSource {
  const {license} = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const textPath = fileName
    ? `${directory}/${fileName}`
    : SUPPLIED_TEXT_PATHS[name];
  if (!textPath) {
    throw new Error(
      `package=${name} has no license file: add it to SUPPLIED_TEXT_PATHS`,
    );
  }
  return {name, license, textPath};
}

/** Joins the lines of each paragraph, so that the screen wraps them to its width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const packageDirectories = findPackageDirectories([
  ...SOURCE_MAP_PATHS.flatMap(readModulePaths),
  // A dependency's native code ships even if none of its modules is bundled.
  ...Object.keys(dependencies).map(name => `node_modules/${name}/package.json`),
]);
const sources = [
  ...ASSET_SOURCES,
  ...[...packageDirectories]
    .map(([name, directory]) => findPackageSource(name, directory))
    .sort((first, second) => first.name.localeCompare(second.name, 'en')),
];
const entries = sources.map(({name, license, textPath}) =>
  JSON.stringify({
    name,
    license,
    text: unwrapParagraphs(readFileSync(textPath, 'utf8')),
  }),
);
writeFileSync('assets/licenses.json', `[\n${entries.join(',\n')}\n]\n`);
