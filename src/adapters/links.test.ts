import {DeviceEventEmitter, Linking} from 'react-native';
import {links} from './links';

const url = 'witmark://join/ABC234';

beforeEach(() => {
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, handler) =>
      DeviceEventEmitter.addListener(type, handler),
    );
});

test('opens an address', async () => {
  await links.openUrl('https://example.com/terms');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});

test('opens the system settings', async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('resolves the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await links.getInitialUrl()).toBe(url);
});

test('reports URLs until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);

  DeviceEventEmitter.emit('url', {url});
  unsubscribe();
  DeviceEventEmitter.emit('url', {url: 'witmark://later'});

  expect(listener.mock.calls).toEqual([[url]]);
});
