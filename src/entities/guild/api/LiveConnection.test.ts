import fc from 'fast-check';

import type {SocketListeners} from '../../../shared/services';
import {computeReconnectDelayMs, LiveConnection} from './LiveConnection';

const SUBSCRIBED = JSON.stringify({type: 'subscribed', guildId: 'guild-1'});
const ONE_HOUR_MS = 3_600_000;

function createConnection() {
  const openSocket = jest.fn((_url: string, listeners: SocketListeners) => ({
    ...listeners,
    send: jest.fn(),
    close: jest.fn(),
  }));
  const options = {
    apiUrl: 'https://api.witmark.example',
    guildId: 'guild-1',
    openSocket,
    tokenSource: {
      getAccessToken: jest.fn(async () => 'first-token'),
      renewAccessToken: jest.fn(async () => 'renewed-token'),
    },
    onEvent: jest.fn(),
    onAccessLost: jest.fn(),
  };
  return {
    ...options,
    connection: new LiveConnection(options),
    getLatestSocket: () => openSocket.mock.results.at(-1)?.value,
  };
}

async function connect() {
  const subject = createConnection();
  await subject.connection.connect();
  return subject;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

it('opens a secure socket for an https API', async () => {
  const {openSocket} = await connect();

  expect(openSocket.mock.lastCall?.[0]).toBe('wss://api.witmark.example/live');
});

it('subscribes with the access token once the socket opens', async () => {
  const socket = (await connect()).getLatestSocket();

  socket.onOpen();

  expect(socket.send.mock.calls).toEqual([
    ['{"accessToken":"first-token","guildId":"guild-1"}'],
  ]);
});

it('doubles the delay after each failed connection', async () => {
  const {openSocket, getLatestSocket} = await connect();

  for (const expectedDelayMs of [1000, 2000, 4000]) {
    const socketCount = openSocket.mock.calls.length;
    getLatestSocket().onClose(1006);
    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(openSocket).toHaveBeenCalledTimes(socketCount);
    await jest.advanceTimersByTimeAsync(1);
    expect(openSocket).toHaveBeenCalledTimes(socketCount + 1);
  }
});

it('resets the delay after a subscription succeeds', async () => {
  const {openSocket, getLatestSocket} = await connect();
  getLatestSocket().onClose(1006);
  await jest.advanceTimersByTimeAsync(1000);

  getLatestSocket().onMessage(SUBSCRIBED);
  getLatestSocket().onClose(1001);
  await jest.advanceTimersByTimeAsync(1000);

  expect(openSocket).toHaveBeenCalledTimes(3);
});

it('reconnects with a renewed token after close code 4401', async () => {
  const {getLatestSocket, tokenSource} = await connect();

  getLatestSocket().onClose(4401);
  await jest.advanceTimersByTimeAsync(1000);
  getLatestSocket().onOpen();

  expect(tokenSource.renewAccessToken).toHaveBeenCalledWith('first-token');
  expect(getLatestSocket().send).toHaveBeenCalledWith(
    expect.stringContaining('renewed-token'),
  );
});

it('repeats a failed renewal', async () => {
  const {getLatestSocket, openSocket, tokenSource} = await connect();
  tokenSource.renewAccessToken.mockRejectedValueOnce(new Error('timeout'));

  getLatestSocket().onClose(4401);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(tokenSource.renewAccessToken).toHaveBeenCalledTimes(2);
  expect(openSocket).toHaveBeenCalledTimes(2);
});

it('stops after close code 4404', async () => {
  const {getLatestSocket, onAccessLost, openSocket} = await connect();

  getLatestSocket().onClose(4404);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(onAccessLost).toHaveBeenCalledTimes(1);
  expect(openSocket).toHaveBeenCalledTimes(1);
});

it('cancels a scheduled reconnect when it is closed', async () => {
  const {connection, getLatestSocket, openSocket} = await connect();
  getLatestSocket().onClose(1006);

  connection.close();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

it('opens no socket when it is closed while the token loads', async () => {
  const {connection, openSocket} = createConnection();

  const connecting = connection.connect();
  connection.close();
  await connecting;

  expect(openSocket).not.toHaveBeenCalled();
});

it('ignores an event that arrives after it was closed', async () => {
  const {connection, getLatestSocket, onEvent} = await connect();

  connection.close();
  getLatestSocket().onMessage(SUBSCRIBED);

  expect(onEvent).not.toHaveBeenCalled();
});

it('does not subscribe on a socket that opens after it was closed', async () => {
  const {connection, getLatestSocket} = await connect();

  connection.close();
  getLatestSocket().onOpen();

  expect(getLatestSocket().send).not.toHaveBeenCalled();
});

test('a reconnect delay is between 0.5 and 30 seconds', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.double({min: 0, max: 1, noNaN: true}),
      (failureCount, jitter) => {
        const delayMs = computeReconnectDelayMs(failureCount, jitter);
        expect(delayMs).toBeGreaterThanOrEqual(500);
        expect(delayMs).toBeLessThanOrEqual(30_000);
      },
    ),
    {seed: 1},
  );
});
