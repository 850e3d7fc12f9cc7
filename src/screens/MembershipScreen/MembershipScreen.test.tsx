import {screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  createTestEnvironment,
  pressControl,
  setOnline,
} from '../../../dev/testing';
import {BUY_YEARLY, openMembership} from '../../../dev/testing/membership';

const activeMember = {
  isMember: true,
  memberNumber: 1042,
  membershipExpiresAt: '2099-03-15T12:00:00Z',
};
const lapsedMember = {
  memberNumber: 1042,
  membershipExpiresAt: '2020-03-15T12:00:00Z',
};

describe('plans', () => {
  it('shows a skeleton while the store loads', async () => {
    const environment = createTestEnvironment();
    environment.services.billing.getProducts = () => new Promise(() => {});

    await openMembership(environment);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('states the renewal price of the selected plan', async () => {
    await openMembership();

    await pressControl(/^Monthly/, 'radio');

    expect(
      screen.getByText(/Renews automatically at \$4\.99 a month/),
    ).toBeOnTheScreen();
  });

  it('links to the terms', async () => {
    const {services} = await openMembership();

    await userEvent.press(screen.getByRole('link', {name: 'Terms'}));

    expect(services.links.openedUrls).toEqual([services.config.termsUrl]);
  });

  it('loads the plans on retry after the store was unavailable', async () => {
    const environment = createTestEnvironment();
    environment.services.billing.outcome = 'unavailable';
    await openMembership(environment);
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();

    environment.services.billing.outcome = 'succeed';
    await pressControl('Retry');

    expect(screen.getByRole('button', {name: BUY_YEARLY})).toBeEnabled();
  });

  it('takes no payment offline', async () => {
    await setOnline(await openMembership(), false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: BUY_YEARLY})).toBeDisabled();
  });
});

describe('a purchase', () => {
  it('buys the selected plan', async () => {
    const {services} = await openMembership();
    const buy = jest.spyOn(services.billing, 'buy');

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Buy monthly for $4.99');

    expect(buy.mock.calls).toEqual([['monthly']]);
  });

  it('shows the member number on success', async () => {
    const {api} = await openMembership();
    api.state.addAccount({memberNumber: 1041});

    await pressControl(BUY_YEARLY);

    expect(screen.getByText('You’re in, maya_k')).toBeOnTheScreen();
    expect(screen.getByLabelText('Member card: #1,042')).toBeOnTheScreen();
  });

  it('cannot be repeated while it is pending', async () => {
    const {api} = await openMembership();
    api.stallRoute('PUT /me/entitlement');

    await pressControl(BUY_YEARLY);

    expect(screen.getByRole('button', {name: /Completing/})).toBeDisabled();
  });

  it('says that a cancellation was not charged', async () => {
    const {services} = await openMembership();
    services.billing.outcome = 'cancel';

    await pressControl(BUY_YEARLY);

    expect(screen.getByText('You haven’t been charged.')).toBeOnTheScreen();
  });

  it('shows the store’s message on failure', async () => {
    const {services} = await openMembership();
    services.billing.outcome = 'fail';

    await pressControl(BUY_YEARLY);

    expect(screen.getByRole('alert')).toHaveTextContent(/method was declined/);
  });

  it('uploads nothing on failure', async () => {
    const {api, services} = await openMembership();
    services.billing.outcome = 'fail';

    await pressControl(BUY_YEARLY);

    expect(api.listRequests('PUT /me/entitlement')).toEqual([]);
  });

  it('succeeds while the device’s storage is full', async () => {
    const {services, storage} = await openMembership();
    const result = await services.billing.buy('yearly');
    services.billing.buy = async () => result;
    storage.isFull = true;

    await pressControl(BUY_YEARLY);

    expect(screen.getByText('You’re in, maya_k')).toBeOnTheScreen();
  });

  it('reports a receipt that the server cannot verify', async () => {
    const {api} = await openMembership();
    api.refuseRoute('PUT /me/entitlement', 'receipt_invalid');

    await pressControl(BUY_YEARLY);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t verify/);
  });
});

describe('an active member', () => {
  it('sees the expiry date', async () => {
    await openMembership(createTestEnvironment({user: activeMember}));

    expect(screen.getByText(/Paid until March 15, 2099/)).toBeOnTheScreen();
  });

  it('manages the subscription in the platform’s store', async () => {
    const {services} = await openMembership(
      createTestEnvironment({user: activeMember}),
    );

    await pressControl('Manage subscription');

    expect(services.links.openedUrls).toEqual([
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    ]);
  });
});

describe('a lapsed member', () => {
  it('keeps the member number', async () => {
    await openMembership(createTestEnvironment({user: lapsedMember}));

    expect(screen.getByText('Ended Mar 15, 2020')).toBeOnTheScreen();
    expect(screen.getByText('#1,042 is still yours')).toBeOnTheScreen();
  });

  it('rejoins with the same number', async () => {
    await openMembership(createTestEnvironment({user: lapsedMember}));

    await pressControl(BUY_YEARLY);

    expect(screen.getByText('Welcome back, maya_k')).toBeOnTheScreen();
    expect(screen.getByLabelText('Member card: #1,042')).toBeOnTheScreen();
  });
});
