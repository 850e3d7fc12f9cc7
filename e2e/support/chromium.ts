import {existsSync} from 'node:fs';
import path from 'node:path';

import type {LaunchOptions} from '@playwright/test';

// The headless shell opens a page in about half the time.
const executableNames = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = executableNames
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${executableNames.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {executablePath: process.env.CHROMIUM_PATH ?? findChromium()};
}
