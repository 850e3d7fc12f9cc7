import {expect, type Phone, test} from '../support';
import {launchProfile, tapButton} from './navigation';

async function launchMedicineReport(phone: Phone) {
  await launchProfile(phone);
  await tapButton(phone, /^Medicine and Health\..* answered$/);
  await tapButton(phone, 'Did studying work?');
}

test.describe('a player who has studied Medicine for 30 days', () => {
  test.beforeEach(async ({phone}) => {
    await phone.signIn('regular@example.com');
    await launchMedicineReport(phone);
    await tapButton(phone, 'A month ago');
  });

  test('has improved, and gets a topic to study next', async ({page}) => {
    await expect(page.getByRole('heading', {name: 'Improved'})).toBeVisible();
    await expect(page.getByText(/between \+[\d,]+ and \+[\d,]+/)).toBeVisible();
    await expect(page.getByText('Study next', {exact: true})).toBeVisible();
  });

  test('keeps the start date across a restart', async ({page, phone}) => {
    await launchMedicineReport(phone);

    await expect(page.getByRole('heading', {name: 'Improved'})).toBeVisible();
  });
});

test('a new player is told how to set a starting point', async ({
  page,
  phone,
  player: _player,
}) => {
  await launchMedicineReport(phone);

  await tapButton(phone, 'I start tomorrow');

  await expect(
    page.getByRole('heading', {name: 'Too early to tell'}),
  ).toBeVisible();
  await expect(page.getByText(/Answer 15 more new questions/)).toBeVisible();
});
