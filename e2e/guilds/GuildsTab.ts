import {expect, type Locator, type Page} from '@playwright/test';

import type {Phone, Player} from '../support';
import {GUILD_NAME} from './arrange';

/** Drives the guild screens of one phone with touch input. */
export class GuildsTab {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', {name, exact: true}).tap();
  }

  openGuild(): Promise<void> {
    return this.pressButton(new RegExp(`^${GUILD_NAME}`));
  }

  async submitCode(code: string): Promise<void> {
    await this.page.getByRole('textbox', {name: 'Guild code'}).fill(code);
    await this.pressButton('Join guild');
  }

  async selectCategory(name: string): Promise<void> {
    await this.pressButton('All subjects');
    await this.page.getByRole('radio', {name}).tap();
  }

  async readCode(): Promise<string> {
    const text = await this.page.getByLabel(/^Guild code: /).innerText();
    return text.replace(/\s/g, '');
  }

  /** The podium column or row of `player`, if it has `rank`, such as "1st". */
  getEntry(rank: string, {displayName}: Player): Locator {
    return this.page.getByLabel(new RegExp(`^${rank}\\. ${displayName}\\.`));
  }
}

/** Signs `player` in on `phone`, launches the app and selects the Guilds tab. */
export async function openGuildsTab(
  phone: Phone,
  player: Player,
): Promise<GuildsTab> {
  await phone.signIn(player.email);
  await phone.launch();
  await phone.page.getByRole('tab', {name: 'Guilds'}).tap();
  await expect(
    phone.page.getByRole('heading', {name: 'Guilds', exact: true}),
  ).toBeVisible();
  return new GuildsTab(phone.page);
}
