// Builds both release bundles as the native builds do, and checks their content.
import {execFileSync, execSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {findBundleViolations} from './bundle/violations';

const outputDirectory = '.output/bundles';

const hermescPaths: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the paths of the bundled modules, relative to the repository. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  execSync(
    `react-native bundle --entry-file index.js --platform ${platform} --dev false --minify false ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath} ` +
      `--assets-dest ${outputDirectory}/${platform}`,
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    require.resolve(
      `hermes-compiler/hermesc/${hermescPaths[process.platform]}`,
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return statSync(bytecodePath).size;
}

mkdirSync(outputDirectory, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = `${outputDirectory}/${platform}.js`;
  const modulePaths = buildBundle(platform, bundlePath);
  const bytecodeBytes = compileBytecode(bundlePath);
  const megabytes = (bytecodeBytes / 1e6).toFixed(2);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
  );
  for (const violation of findBundleViolations({modulePaths, bytecodeBytes})) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
