import {screen} from '@testing-library/react-native';

import {
  createTestEnvironment,
  pressControl,
  returnFromBackground,
} from '../../../../dev/testing';
import {BUY_YEARLY, openMembership} from '../../../../dev/testing/membership';

describe('a payment whose upload fails', () => {
  async function buyWithoutConfirmation() {
    const environment = await openMembership();
    const restoreRoute = environment.api.refuseRoute(
      'PUT /me/entitlement',
      'billing_unavailable',
    );
    await pressControl(BUY_YEARLY);
    return {environment, restoreRoute};
  }

  it('offers no second purchase, even after a restart', async () => {
    const {environment} = await buyWithoutConfirmation();

    screen.unmount();
    await openMembership(environment);

    expect(screen.getByText('Paid, not yet confirmed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Buy/})).toBeNull();
  });

  it('is confirmed on request', async () => {
    const {restoreRoute} = await buyWithoutConfirmation();

    restoreRoute();
    await pressControl('Confirm now');

    expect(screen.getByText('You’re in, maya_k')).toBeOnTheScreen();
  });

  it('is sent again on the next start, even if the store has no receipt', async () => {
    const {environment, restoreRoute} = await buyWithoutConfirmation();
    screen.unmount();
    restoreRoute();
    environment.services.billing.getCurrentReceipt = async () => null;

    await openMembership(environment);

    expect(environment.account.user.isMember).toBe(true);
  });
});

describe('restore', () => {
  it('reports that the store has no purchase', async () => {
    await openMembership();

    await pressControl('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('reports that an expired subscription grants nothing', async () => {
    const environment = createTestEnvironment();
    await environment.services.billing.buy('monthly');
    await environment.services.billing.lapseSubscription();
    await openMembership(environment);

    await pressControl('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('recovers a subscription from the store', async () => {
    const {services} = await openMembership();
    await services.billing.buy('monthly');

    await pressControl('Restore purchases');

    expect(screen.getByLabelText('Member card: #1')).toBeOnTheScreen();
  });

  it('reports an unavailable store', async () => {
    const {services} = await openMembership();
    services.billing.outcome = 'unavailable';

    await pressControl('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t available/);
  });
});

describe('a subscription of another account', () => {
  async function openWithLinkedSubscription() {
    const environment = createTestEnvironment();
    await environment.services.billing.buy('monthly');
    environment.api.refuseRoute('PUT /me/entitlement', 'receipt_in_use');
    return openMembership(environment);
  }

  it('replaces the plans', async () => {
    await openWithLinkedSubscription();

    expect(screen.getByText('Linked to another account')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: BUY_YEARLY})).toBeNull();
  });

  it('is reported when a purchase reveals it', async () => {
    const {api} = await openMembership();
    api.refuseRoute('PUT /me/entitlement', 'receipt_in_use');

    await pressControl(BUY_YEARLY);

    expect(screen.getByText('Linked to another account')).toBeOnTheScreen();
  });

  it('still prevents a purchase after a later upload fails', async () => {
    const {api} = await openWithLinkedSubscription();
    api.refuseRoute('PUT /me/entitlement', 'internal_error');

    await returnFromBackground();

    expect(screen.queryByRole('button', {name: BUY_YEARLY})).toBeNull();
  });

  it('allows a purchase after a change of the store account', async () => {
    const {services} = await openWithLinkedSubscription();
    services.billing.getCurrentReceipt = async () => null;

    await returnFromBackground();

    expect(screen.getByRole('button', {name: BUY_YEARLY})).toBeEnabled();
  });
});
