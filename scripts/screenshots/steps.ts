import type {Locator, Page} from '@playwright/test';

import type {ScenarioSummary, UserStep} from '../../dev/gallery/steps';
import {doubleTap, swipe} from '../../e2e/support/touch';

const idleIntervalMs = 250;
const animationTimeoutMs = 2000;

/** Waits for images and animations; a looping animation ends in a timeout. */
export async function waitUntilSettled(
  page: Page,
  timeoutMs = animationTimeoutMs,
): Promise<void> {
  await page.evaluate(
    async options => {
      const deadline = performance.now() + options.timeoutMs;
      let previousHtml;
      do {
        previousHtml = document.body.innerHTML;
        await new Promise(resolve =>
          setTimeout(resolve, options.idleIntervalMs),
        );
        await new Promise(resolve => requestAnimationFrame(resolve));
      } while (
        document.body.innerHTML !== previousHtml &&
        performance.now() < deadline
      );
      await Promise.allSettled(
        [...document.images].map(image => image.decode()),
      );
    },
    {idleIntervalMs, timeoutMs},
  );
}

// Sheets and dialogs come after the screen that they cover.
function selectTopmost(locator: Locator): Locator {
  return locator.filter({visible: true}).last();
}

function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

function performUserStep(page: Page, step: UserStep): Promise<void> {
  switch (step.action) {
    case 'press':
      return selectTopmost(
        page.getByRole(step.role ?? 'button', {name: step.name}),
      ).tap();
    case 'doubleTap':
      return doubleTap(page);
    case 'swipe':
      return swipe(page, step.direction);
    case 'fill':
      return selectTopmost(page.getByRole('textbox', {name: step.label})).fill(
        step.text,
      );
    case 'scrollToEnd':
      return scrollToEnd(page);
    case 'scrollToText':
      return selectTopmost(page.getByText(step.text)).scrollIntoViewIfNeeded();
    case 'waitForText':
      return selectTopmost(page.getByText(step.text)).waitFor();
  }
}

export async function performSteps(
  page: Page,
  steps: ScenarioSummary['steps'],
): Promise<void> {
  for (const [stepIndex, step] of steps.entries()) {
    if (step.action !== 'waitForText') {
      await waitUntilSettled(page);
    }
    if (step.action === 'run') {
      await page.evaluate(index => window.gallery.runStep(index), stepIndex);
    } else {
      await performUserStep(page, step);
    }
  }
}
