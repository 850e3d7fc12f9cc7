import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {ls: jest.fn(async () => []), unlink: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

beforeEach(() => {
  jest.mocked(FileSystem.unlink).mockClear();
});

test('resolves the picked image’s bytes and media type', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{uri: 'data:image/png;base64,AQID', type: 'image/png'}],
  });

  const image = await imagePicker.pickImage();

  expect([image?.content.size, image?.mediaType]).toEqual([3, 'image/png']);
});

test.each([
  ['file:///cache/copy.jpg', [['file:///cache/copy.jpg']]],
  ['content://media/original', []],
])('after reading %s, deletes %j', async (uri, expectedCalls) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [{uri}]});
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response('bytes'));

  await imagePicker.pickImage();

  expect(jest.mocked(FileSystem.unlink).mock.calls).toEqual(expectedCalls);
});

test('deletes the library’s full-size copy and no other cached file', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({assets: [{uri: 'data:image/png;base64,AQID'}]});
  jest
    .mocked(FileSystem.ls)
    .mockResolvedValueOnce(['rn_image_picker_lib_temp_1.jpg', 'shared']);

  await imagePicker.pickImage();

  expect(jest.mocked(FileSystem.unlink).mock.calls).toEqual([
    ['/cache/rn_image_picker_lib_temp_1.jpg'],
  ]);
});

test('resolves null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  expect(await imagePicker.pickImage()).toBeNull();
});

test('requests a downscaled, re-encoded photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  await imagePicker.pickImage();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 1024,
    maxHeight: 1024,
    quality: 0.9,
  });
});

test('rejects when the library resolves an error code', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'permission'});

  await expect(imagePicker.pickImage()).rejects.toThrow('errorCode=permission');
});
