import {test} from '../feed/fixtures';
import {drag, expect, flick, swipe} from '../support';
import {tapButton} from './navigation';

test.beforeEach(async ({phone, feed}) => {
  await phone.launch();
  await feed.dismissCoaching();
});

test('an edge swipe opens the menu, and a swipe back closes it', async ({
  page,
  player,
}) => {
  const menu = page.getByRole('dialog');

  await swipe(page, 'right');
  await expect(menu.getByText(player.displayName)).toBeInViewport({ratio: 1});
  await swipe(page, 'left');

  await expect(menu).toBeHidden();
});

test('a swipe from the center leaves the menu closed', async ({page, feed}) => {
  await flick(page, 'right');

  // The feed pages only while no menu covers it.
  await feed.swipeCard('up');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a vertical swipe along the edge pages the feed', async ({page, feed}) => {
  const firstCardText = await feed.card.textContent();

  await drag(page, {
    from: {x: 24, y: 600},
    direction: 'up',
    distance: 400,
    durationMs: 240,
  });

  await expect(feed.card).not.toHaveText(firstCardText!);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('signing out leads to sign-in, also after a restart', async ({
  page,
  phone,
}) => {
  const signInButton = page.getByRole('button', {name: 'e-mail'});
  await tapButton(phone, 'Open menu');
  await tapButton(phone, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();

  await tapButton(phone, 'Sign out');
  await expect(signInButton).toBeVisible();
  await phone.launch();

  await expect(signInButton).toBeVisible();
});
