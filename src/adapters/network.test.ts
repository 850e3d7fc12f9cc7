import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const apiUrl = 'https://api.example.com';

test('probes the server’s health route on both platforms', () => {
  createNetwork(apiUrl);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  {isConnected: true, isInternetReachable: true, expected: true},
  {isConnected: true, isInternetReachable: null, expected: true},
  {isConnected: null, isInternetReachable: null, expected: true},
  {isConnected: true, isInternetReachable: false, expected: false},
  {isConnected: false, isInternetReachable: null, expected: false},
])(
  'reports $expected for isConnected=$isConnected and isInternetReachable=$isInternetReachable',
  ({expected, ...state}) => {
    const listener = jest.fn();
    createNetwork(apiUrl).subscribe(listener);

    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
