import {test as baseTest, expect} from '@playwright/test';
import {Client} from 'pg';

import {DevServerClient} from '../../dev/DevServerClient';
import {Phone} from './Phone';
import {registerPlayer, type Player} from './player';
import {databaseName, getDatabaseUrl, serverUrl} from './settings';

interface Fixtures {
  /** Its clock returns to the real time after the test. */
  devServer: DevServerClient;
  database: Client;
  /** The phone that shows `page`. An uncaught error in it fails the test. */
  phone: Phone;
  /** A new account, signed in on `phone`. Arrange its data, then call `phone.launch()`. */
  player: Player;
  createPhone: () => Promise<Phone>;
  createPlayer: (displayName?: string) => Promise<Player>;
}

export const test = baseTest.extend<Fixtures & {pageErrors: Error[]}>({
  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  devServer: async ({}, provide) => {
    const devServer = new DevServerClient(serverUrl);
    await provide(devServer);
    await devServer.setCurrentTime(new Date());
  },

  database: async ({}, provide) => {
    const client = new Client(getDatabaseUrl(databaseName));
    await client.connect();
    await provide(client);
    await client.end();
  },

  phone: async ({page, devServer, pageErrors}, provide) => {
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new Phone(page, devServer));
  },

  player: async ({phone, createPlayer}, provide) => {
    const player = await createPlayer();
    await phone.signIn(player.email);
    await provide(player);
  },

  createPhone: async ({browser, devServer, pageErrors}, provide) => {
    const phones: Phone[] = [];
    await provide(async () => {
      const phone = new Phone(await browser.newPage(), devServer);
      phone.page.on('pageerror', error => pageErrors.push(error));
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.close()));
  },

  createPlayer: ({devServer}, provide) =>
    provide(displayName => registerPlayer(devServer, displayName)),
});
