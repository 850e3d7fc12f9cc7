// Writes assets/licenses.json. Run `npx tsx scripts/art/licenses.ts` after a dependency changes.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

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

/** Notices for the packages that publish no license file. */
const SUPPLIED_TEXT_PATHS: Record<string, string> = {
  '@react-native-async-storage/async-storage':
    'assets/notices/async-storage.txt',
};

function findPackageSource(name: string): LicenseSource {
  const directory = `node_modules/${name}`;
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

const sources = [
  ...ASSET_SOURCES,
  ...Object.keys(dependencies).map(findPackageSource),
];
const entries = sources.map(({name, license, textPath}) =>
  JSON.stringify({
    name,
    license,
    text: unwrapParagraphs(readFileSync(textPath, 'utf8')),
  }),
);
writeFileSync('assets/licenses.json', `[\n${entries.join(',\n')}\n]\n`);
