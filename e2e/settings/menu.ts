import type {Page} from '@playwright/test';

export function openMenu(page: Page): Promise<void> {
  return page.getByRole('button', {name: 'Open menu'}).tap();
}

export async function openMenuItem(
  page: Page,
  name: 'Settings' | 'Membership',
): Promise<void> {
  await openMenu(page);
  await page.getByRole('button', {name, exact: true}).tap();
}
