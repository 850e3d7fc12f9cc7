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

const mockFiles = new Map<string, string>();

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    exists: async () => mockFiles.size > 0,
    mkdir: async () => {},
    writeFile: async (path: string, base64: string) =>
      mockFiles.set(path, base64),
    unlink: async (directory: string) =>
      [...mockFiles.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => mockFiles.delete(path)),
  },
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

test('shares a file under its name and media type', async () => {
  await shareSheet.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///cache/shared/export.json',
      type: 'application/json',
    }),
  );
});

test('keeps only the latest shared file', async () => {
  await shareSheet.shareFile({...file, name: 'earlier.json'});

  await shareSheet.shareFile(file);

  expect([...mockFiles]).toEqual([['/cache/shared/export.json', 'e30=']]);
});

test('deletes the shared file on request', async () => {
  await shareSheet.shareFile(file);

  await shareSheet.deleteSharedFiles();

  expect(mockFiles.size).toBe(0);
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
