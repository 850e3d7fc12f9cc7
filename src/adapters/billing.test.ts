import {unavailableBilling} from './billing';

test.each(['getProducts', 'buy', 'restore'] as const)(
  '%s rejects',
  async method => {
    await expect(unavailableBilling[method]('yearly')).rejects.toThrow(
      'no store adapter',
    );
  },
);

test('has no receipt to upload', async () => {
  expect(await unavailableBilling.getCurrentReceipt()).toBeNull();
});
