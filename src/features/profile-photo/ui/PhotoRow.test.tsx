import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../../dev/testing';
import {renderSettings} from '../../../../dev/testing/settings';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

function createImage(byteCount: number) {
  return {content: new Blob(['x'.repeat(byteCount)]), mediaType: 'image/png'};
}

async function renderWithPickedImage(byteCount = 10) {
  const environment = await renderSettings();
  environment.services.imagePicker.nextImage = createImage(byteCount);
  return environment;
}

it('uploads an image of exactly 5 MB with its media type', async () => {
  const {account} = await renderWithPickedImage(MAX_PHOTO_BYTES);

  await pressControl('Photo, Add');

  expect(account.files.photo?.size).toBe(MAX_PHOTO_BYTES);
  expect(account.files.photo?.type).toBe('image/png');
});

it('refuses a larger image without sending it', async () => {
  const {api} = await renderWithPickedImage(MAX_PHOTO_BYTES + 1);

  await pressControl('Photo, Add');

  expect(screen.getByText(/over 5 MB/)).toBeOnTheScreen();
  expect(api.listRequests('PUT /me/photo')).toEqual([]);
});

it('sends nothing when the user cancels the picker', async () => {
  const {api} = await renderSettings();

  await pressControl('Photo, Add');

  expect(api.listRequests('PUT /me/photo')).toEqual([]);
});

it('replaces the photo', async () => {
  const {account, services} = await renderWithPickedImage();
  await pressControl('Photo, Add');
  services.imagePicker.nextImage = createImage(20);

  await pressControl('Photo, Change');
  await pressControl('Choose a new photo');

  expect(account.files.photo?.size).toBe(20);
});

it('removes the photo', async () => {
  await renderWithPickedImage();
  await pressControl('Photo, Add');

  await pressControl('Photo, Change');
  await pressControl('Remove photo');

  expect(screen.getByRole('button', {name: 'Photo, Add'})).toBeOnTheScreen();
});

it.each([
  ['photo_invalid', /couldn’t use that photo/],
  ['rate_limited', /wasn’t changed. Wait a few minutes/],
] as const)('explains the refusal %s', async (code, expectedMessage) => {
  const {api} = await renderWithPickedImage();
  api.refuseRoute('PUT /me/photo', code);

  await pressControl('Photo, Add');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a failure of the picker', async () => {
  const {services} = await renderSettings();
  services.imagePicker.pickImage = () => Promise.reject(new Error('no image'));

  await pressControl('Photo, Add');

  expect(screen.getByText(/couldn’t open that photo/)).toBeOnTheScreen();
});
