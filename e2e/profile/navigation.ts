import type {Phone} from '../support';

export async function tapButton(
  {page}: Phone,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name}).tap();
}

export async function launchProfile(phone: Phone): Promise<void> {
  await phone.launch();
  await phone.page.getByRole('tab', {name: 'Profile'}).tap();
}
