import path from 'node:path';

import type {BrowserContext, Page} from '@playwright/test';

import type {ScenarioSummary} from '../../dev/gallery/steps';
import type {ColorScheme, Device} from './options';
import {performSteps, waitUntilSettled} from './steps';

export const outputDirectory = '.output/screenshots';

export interface Screenshot {
  scenarioName: string;
  /** The size and the color scheme, such as `390x844-dark`. */
  variant: string;
  filePath: string;
}

const bundleTimeoutMs = 600_000;

async function throwOnPageError(page: Page): Promise<void> {
  const [pageError] = await page.pageErrors();
  if (pageError) {
    throw pageError;
  }
}

/** Builds the bundle first, to report Metro's message if the build fails. */
export async function listScenarios(
  context: BrowserContext,
): Promise<ScenarioSummary[]> {
  const response = await context.request.get(
    '/dev/gallery/main.bundle?platform=web',
    {timeout: bundleTimeoutMs},
  );
  if (!response.ok()) {
    throw new Error((await response.json()).message);
  }
  const page = await context.newPage();
  await page.goto('/gallery');
  await throwOnPageError(page);
  const scenarios = await page.evaluate(() => window.gallery.scenarios);
  await page.close();
  return scenarios;
}

async function emulateDevice(page: Page, device: Device): Promise<void> {
  await page.setViewportSize(device.viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: device.insets,
  });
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
  context: BrowserContext,
  scenario: ScenarioSummary,
  device: Device,
  colorSchemes: ColorScheme[],
): Promise<Screenshot[]> {
  const page = await context.newPage();
  try {
    await emulateDevice(page, device);
    await page.goto(`/gallery?scenario=${encodeURIComponent(scenario.name)}`);
    await page.evaluate(() => window.gallery.rendered);
    await performSteps(page, scenario.steps).finally(() =>
      throwOnPageError(page),
    );
    await waitUntilSettled(page);
    const screenshots = [];
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      await waitUntilSettled(page, 0);
      const variant = `${device.size}-${colorScheme}`;
      screenshots.push(await saveScreenshot(page, scenario.name, variant));
    }
    await throwOnPageError(page);
    return screenshots;
  } catch (cause) {
    const {filePath} = await saveScreenshot(
      page,
      scenario.name,
      `${device.size}-failed`,
    );
    throw new Error(`${scenario.name} failed; see ${filePath}`, {cause});
  } finally {
    await page.close();
  }
}
