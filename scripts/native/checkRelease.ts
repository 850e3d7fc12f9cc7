// Gradle and Xcode run this before a release build: checkRelease.ts android|ios
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {findAndroidSigningErrors, findEnvFileErrors} from './releaseSettings';

function checkEnvFile(filePath: string): string[] {
  if (!existsSync(filePath)) {
    return [`${filePath} does not exist`];
  }
  const variables = parseEnv(readFileSync(filePath, 'utf8'));
  return findEnvFileErrors({...variables}).map(
    error => `${filePath}: ${error}`,
  );
}

const errors = [
  ...checkEnvFile(process.env.ENVFILE || '.env'),
  // Xcode itself reports a missing signing team.
  ...(process.argv[2] === 'android'
    ? findAndroidSigningErrors(process.env)
    : []),
];
for (const error of errors) {
  // Xcode lists lines with this prefix as build errors.
  console.error(`error: ${error}. See docs/phone.md.`);
  process.exitCode = 1;
}
