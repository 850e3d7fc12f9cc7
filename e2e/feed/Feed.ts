import {expect, type Locator, type Page} from '@playwright/test';

import {doubleTap, swipe} from '../support';

/** Drives the feed with touch input. */
export class Feed {
  /** The current page of the pager. */
  readonly card: Locator;
  readonly result: Locator;
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
    this.card = page
      .getByTestId('feed-page')
      .and(page.locator(':not([aria-hidden="true"])'));
    this.result = this.card.getByLabel(/^[+−]?\d+ .+, now\s[\d,]+$/);
  }

  async dismissCoaching(): Promise<void> {
    await this.page.getByRole('button', {name: 'Got it'}).tap();
  }

  /** Waits until the current card has stopped in the pager's viewport. */
  async waitUntilAtRest(): Promise<void> {
    await expect(this.card).toHaveCSS('opacity', '1');
    await expect(this.card).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  }

  async openCard(): Promise<void> {
    await expect(this.card.getByText(/^Double-tap to/)).toBeVisible();
    await this.waitUntilAtRest();
    await doubleTap(this.page);
    await expect(this.card.getByTestId('option-0')).toBeEnabled();
  }

  async answerCard(canonicalIndex = 0): Promise<void> {
    await this.openCard();
    await this.card.getByTestId(`option-${canonicalIndex}`).tap();
  }

  async swipeCard(direction: 'up' | 'down'): Promise<void> {
    const leavingCard = await this.card.elementHandle();
    await swipe(this.page, direction);
    await expect
      .poll(() => leavingCard?.getAttribute('aria-hidden'))
      .toBe('true');
    await this.waitUntilAtRest();
  }

  /** Answers `count` cards, and swipes on after each result. */
  async playCards(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      await this.answerCard();
      await expect(this.result).toBeVisible();
      await this.swipeCard('up');
    }
  }
}
