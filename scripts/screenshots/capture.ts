import path from 'node:path';

import type {Browser, Page} from '@playwright/test';

import type {ScenarioSummary} from '../../dev/gallery/steps';
import type {Device, Options} from './options';
import {performSteps, waitUntilSettled} from './steps';

export const outputDirectory = '.output/screenshots';

const navigationTimeoutMs = 90_000;

export interface Gallery {
  browser: Browser;
  url: string;
}

export interface Screenshot {
  scenarioName: string;
  /** The size and the color scheme, such as `390x844-dark`. */
  variant: string;
  filePath: string;
}

export interface Capture {
  screenshots: Screenshot[];
  /** One message for each reason that the scenario fails. */
  failures: string[];
}

async function throwOnPageError(page: Page): Promise<void> {
  const [pageError] = await page.pageErrors();
  if (pageError) {
    throw pageError;
  }
}

export async function listScenarios(
  gallery: Gallery,
): Promise<ScenarioSummary[]> {
  const page = await gallery.browser.newPage();
  await page.goto(gallery.url, {timeout: navigationTimeoutMs});
  await throwOnPageError(page);
  const scenarios = await page.evaluate(() => window.gallery.scenarios);
  await page.close();
  return scenarios;
}

/** Each page has its own context: tabs of one window corrupt each other's screenshots. */
async function openPage(
  browser: Browser,
  {viewport, insets}: Device,
  isMotionReduced: boolean,
): Promise<Page> {
  const page = await browser.newPage({
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
    timezoneId: 'UTC',
    viewport,
  });
  page.setDefaultTimeout(20_000);
  page.setDefaultNavigationTimeout(navigationTimeoutMs);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  return page;
}

async function listViolations(page: Page): Promise<string[]> {
  const consoleErrors = (await page.consoleMessages())
    .filter(message => message.type() === 'error')
    .map(message => `console.error: ${message.text().slice(0, 400)}`);
  const controlViolations = await page.evaluate(() =>
    window.gallery.listControlViolations(),
  );
  return [...new Set(consoleErrors), ...controlViolations];
}

async function saveScreenshot(
  page: Page,
  scenarioName: string,
  variant: string,
): Promise<Screenshot> {
  const filePath = path.join(outputDirectory, `${scenarioName}.${variant}.png`);
  await page.screenshot({path: filePath});
  return {scenarioName, variant, filePath};
}

/** Performs the scenario's steps once, then captures each color scheme. */
export async function captureScenario(
  gallery: Gallery,
  scenario: ScenarioSummary,
  device: Device,
  {colorSchemes, isMotionReduced}: Options,
): Promise<Capture> {
  const page = await openPage(gallery.browser, device, isMotionReduced);
  const label = `${scenario.name} at ${device.size}`;
  const variantSuffix = isMotionReduced ? '-reduced-motion' : '';
  try {
    await page.goto(
      `${gallery.url}?scenario=${encodeURIComponent(scenario.name)}`,
    );
    await page.evaluate(() => window.gallery.rendered);
    await performSteps(page, scenario.steps).finally(() =>
      throwOnPageError(page),
    );
    await waitUntilSettled(page);
    const screenshots = [];
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      await waitUntilSettled(page, 0);
      const variant = `${device.size}-${colorScheme}${variantSuffix}`;
      screenshots.push(await saveScreenshot(page, scenario.name, variant));
    }
    await throwOnPageError(page);
    const violations = await listViolations(page);
    return {
      screenshots,
      failures: violations.map(violation => `${label}: ${violation}`),
    };
  } catch (error) {
    const {filePath} = await saveScreenshot(
      page,
      scenario.name,
      `${device.size}-failed`,
    );
    return {screenshots: [], failures: [`${label}: see ${filePath}\n${error}`]};
  } finally {
    await page.close();
  }
}
