// npm run screenshots -- [name-prefix...] [--size 390x844] [--scheme light] [--reduced-motion] [--url URL]
import type {AddressInfo} from 'node:net';

import {chromium} from '@playwright/test';
import {Semaphore} from 'async-mutex';
import {loadConfig, runServer} from 'metro';

import {buildPage} from '../e2e/support/buildPage';
import {getLaunchOptions} from '../e2e/support/chromium';
import {
  captureScenario,
  listScenarios,
  outputDirectory,
  type Gallery,
} from './screenshots/capture';
import {writeContactSheets} from './screenshots/contactSheets';
import {parseOptions, type Options} from './screenshots/options';

const concurrentPageCount = 3;

/** Starts Metro on a free port and returns its URL. */
async function startMetro(): Promise<string> {
  const config = await loadConfig({config: 'dev/metro.config.js'});
  const {httpServer} = await runServer(
    {
      ...config,
      server: {...config.server, port: 0},
      reporter: {update: () => {}},
    },
    {host: '127.0.0.1', watch: false},
  );
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}

/** Returns the failure messages of all scenarios. */
async function captureGallery(
  gallery: Gallery,
  options: Options,
): Promise<string[]> {
  const scenarios = (await listScenarios(gallery)).filter(({name}) =>
    options.namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  if (scenarios.length === 0) {
    throw new Error(
      `No scenario name starts with ${options.namePrefixes.join(' or ')}`,
    );
  }
  const semaphore = new Semaphore(concurrentPageCount);
  const captures = await Promise.all(
    scenarios.flatMap(scenario =>
      options.devices.map(device =>
        semaphore.runExclusive(() =>
          captureScenario(gallery, scenario, device, options),
        ),
      ),
    ),
  );
  const screenshots = captures.flatMap(capture => capture.screenshots);
  const sheetPaths = await writeContactSheets(screenshots);
  console.log(`${screenshots.length} screenshots in ${outputDirectory}`);
  console.log(sheetPaths.join('\n'));
  return captures.flatMap(capture => capture.failures);
}

async function main(): Promise<void> {
  const options = parseOptions();
  const metroUrl = options.metroUrl ?? (await startMetro());
  await buildPage(metroUrl, 'gallery');
  const browser = await chromium.launch(getLaunchOptions());
  const gallery = {browser, url: `${metroUrl}/gallery`};
  const failures = await captureGallery(gallery, options).finally(() =>
    browser.close(),
  );
  for (const failure of failures) {
    console.error(`FAILED ${failure}`);
  }
  // Metro's server and workers would keep the process alive.
  process.exit(failures.length === 0 ? 0 : 1);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
