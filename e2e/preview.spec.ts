import {createUniqueEmail, expect, test} from './support';

test('a signed-in player starts on the tabs', async ({page, phone, player}) => {
  const userResponse = page.waitForResponse('**/me');

  await phone.launch();

  expect(await (await userResponse).json()).toMatchObject({id: player.id});
  await expect(page.getByRole('tab', {name: 'Profile'})).toBeVisible();
});

test("the browser's offline mode reaches the app", async ({context, phone}) => {
  await phone.launch();
  const services = await phone.getServices();

  await context.setOffline(true);

  await expect
    .poll(() => services.evaluate(({network}) => network.isOnline))
    .toBe(false);
});

test('the app is online on a computer without a network', async ({
  page,
  phone,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );

  await phone.launch();

  const services = await phone.getServices();
  expect(await services.evaluate(({network}) => network.isOnline)).toBe(true);
});

test('the phone stays offline across a restart', async ({phone}) => {
  await phone.launch();
  await phone.updateSettings({isOffline: true});

  await phone.launch();

  const services = await phone.getServices();
  expect(await services.evaluate(({network}) => network.isOnline)).toBe(false);
});

test.describe('the dev panel', () => {
  test.use({viewport: {width: 1440, height: 900}, isMobile: false});

  test('signs in to a test login with one click', async ({page, phone}) => {
    await phone.launch();

    await page.getByRole('button', {name: 'regular@example.com'}).click();

    const app = page.frameLocator('iframe');
    await expect(app.getByRole('tab', {name: 'Profile'})).toBeVisible();
  });

  test('shows the latest e-mail code', async ({page, phone, devServer}) => {
    const email = createUniqueEmail();
    await phone.launch();

    await devServer.signIn(email);

    const {code} = await devServer.getLatestMail(email);
    await expect(page.getByText(code, {exact: true})).toBeVisible();
  });

  test("advances the server's clock by one day", async ({
    page,
    phone,
    devServer,
  }) => {
    const dayMs = 24 * 60 * 60 * 1000;
    await phone.launch();

    await page.getByRole('button', {name: 'Advance one day'}).click();

    await expect
      .poll(
        async () =>
          ((await devServer.getCurrentTime()).getTime() - Date.now()) / dayMs,
      )
      .toBeCloseTo(1);
  });
});
