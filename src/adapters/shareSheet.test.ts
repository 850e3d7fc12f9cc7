import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({
  // The user dismisses every sheet.
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
}));

// Node has no FileReader.
jest.mock('../shared/blob', () => ({
  readDataUrl: async () => 'data:application/json;base64,e30=',
}));

const file = {
  name: 'export.json',
  mediaType: 'application/json',
  content: new Blob(['{}']),
};

test('shares text as the message', async () => {
  await shareSheet.shareText('Join my guild');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({message: 'Join my guild'}),
  );
});

test('shares a file under its name from internal storage', async () => {
  await shareSheet.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['data:application/json;base64,e30='],
      filenames: ['export.json'],
      type: 'application/json',
      useInternalStorage: true,
    }),
  );
});

test.each([
  ['text', () => shareSheet.shareText('Join my guild')],
  ['a file', () => shareSheet.shareFile(file)],
])(
  'resolves when the user dismisses the sheet for %s',
  async (_kind, share) => {
    await expect(share()).resolves.toBeUndefined();
  },
);
