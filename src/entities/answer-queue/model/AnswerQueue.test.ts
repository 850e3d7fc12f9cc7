import fc from 'fast-check';

import {issueTokens} from '../../../../dev/api';
import type {TestEnvironment} from '../../../../dev/testing';
import {
  createFeedEnvironment,
  listRatedTopics,
} from '../../../../dev/testing/feed';
import {REQUEST_TIMEOUT_MS} from '../../../shared/api';
import {createAccount} from '../../session';
import {AnswerQueue} from './AnswerQueue';
import type {AttemptEntry} from './entries';
import {NewerFormatError} from './queueStorage';

function startQueue({account: {user}, services}: TestEnvironment) {
  const {api, storage} = createAccount(user.id, services, jest.fn());
  const queue = new AnswerQueue(api, storage);
  queue.start();
  return queue;
}

function createEntry({account}: TestEnvironment, index = 0): AttemptEntry {
  return {
    kind: 'attempt',
    card: {...account.play.questions[index]!.card},
    clientId: `client-${index}`,
    chosenIndex: index % 4,
    answeredAt: new Date().toISOString(),
    localDate: '2027-01-04',
    timezone: 'UTC',
  };
}

function getQueueKey({account}: TestEnvironment) {
  return `account/${account.user.id}/answerQueue`;
}

afterEach(() => jest.clearAllTimers());

it('persists an entry before it sends it', async () => {
  const environment = createFeedEnvironment();
  let storedText;
  environment.api.interceptRoute('POST /attempts', handle => {
    storedText = environment.storage.items.get(getQueueKey(environment));
    return handle();
  });
  const queue = startQueue(environment);

  await queue.enqueue(createEntry(environment));
  await queue.replay();

  expect(JSON.parse(storedText!)).toMatchObject({
    version: 1,
    entries: [{clientId: 'client-0'}],
  });
});

it.each(['rate_limited', 'internal_error', 'service_unavailable'] as const)(
  'doubles the delay after each %s, up to a minute',
  async code => {
    const environment = createFeedEnvironment();
    environment.api.refuseRoute('POST /attempts', code);
    await startQueue(environment).enqueue(createEntry(environment));

    const requestSeconds = [];
    for (let second = 0; second <= 183; second++) {
      await jest.advanceTimersByTimeAsync(second === 0 ? 0 : 1_000);
      if (environment.api.requests.pop()) {
        requestSeconds.push(second);
      }
    }

    expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  },
);

it('retries after a timeout', async () => {
  const environment = createFeedEnvironment();
  environment.api.stallRoute('POST /attempts');
  await startQueue(environment).enqueue(createEntry(environment));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1_000);

  expect(environment.api.listRequests('POST /attempts')).toHaveLength(2);
});

it("does not overwrite the next session's entries with a late response", async () => {
  const environment = createFeedEnvironment();
  const restoreRoute = environment.api.stallRoute('POST /attempts');
  const stoppedQueue = startQueue(environment);
  await stoppedQueue.enqueue(createEntry(environment, 0));
  await jest.advanceTimersByTimeAsync(0);
  stoppedQueue.stop();
  environment.services.network.setOnline(false);
  await startQueue(environment).enqueue(createEntry(environment, 1));

  restoreRoute();
  await jest.advanceTimersByTimeAsync(0);

  expect(environment.storage.items.get(getQueueKey(environment))).toContain(
    'client-1',
  );
});

describe('a stored queue', () => {
  it('is read whole in format version 1', async () => {
    const environment = createFeedEnvironment();
    const {version, ...expectedState} = require('./testdata/queue-v1.json');
    environment.services.network.setOnline(false);
    environment.storage.items.set(
      getQueueKey(environment),
      JSON.stringify({version, ...expectedState}),
    );
    const queue = startQueue(environment);

    await queue.load();

    expect(queue.getState()).toEqual(expectedState);
  });

  it('is not overwritten when its format is newer', async () => {
    const environment = createFeedEnvironment();
    const {items} = environment.storage;
    items.set(getQueueKey(environment), '{"version":2}');

    await expect(
      startQueue(environment).enqueue(createEntry(environment)),
    ).rejects.toThrow(NewerFormatError);

    expect(items.get(getQueueKey(environment))).toBe('{"version":2}');
  });

  it('is not overwritten when the read fails', async () => {
    const environment = createFeedEnvironment();
    const {storage} = environment;
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

    await expect(
      startQueue(environment).enqueue(createEntry(environment)),
    ).rejects.toThrow('I/O error');

    expect(storage.items.has(getQueueKey(environment))).toBe(false);
  });

  it.each(['{"version":1,"entr', '{"version":1,"entries":[{}]}', 'null'])(
    'is kept under another key when it is unreadable: %s',
    async text => {
      const environment = createFeedEnvironment();
      environment.storage.items.set(getQueueKey(environment), text);
      const queue = startQueue(environment);

      await queue.enqueue(createEntry(environment));

      expect([...environment.storage.items.values()]).toContain(text);
      expect(queue.getState().wasUnreadable).toBe(true);
    },
  );
});

it('rates every locked answer exactly once, in order, whatever fails', async () => {
  function createSimulation() {
    const environment = createFeedEnvironment({
      questionCount: 40,
      user: {isMember: true},
    });
    const {api, account, services, storage} = environment;
    const lockedTopics: string[] = [];
    let queue = startQueue(environment);
    const steps = {
      answer: () => {
        const entry = createEntry(environment, lockedTopics.length);
        return queue.enqueue(entry).then(
          () => lockedTopics.push(entry.card.topic),
          () => expect(storage.isFull).toBe(true),
        );
      },
      wait: () => jest.advanceTimersByTimeAsync(1_500),
      disconnect: () => services.network.setOnline(false),
      reconnect: () => services.network.setOnline(true),
      loseResponse: () => api.loseNextResponse('POST /attempts'),
      fillStorage: () => (storage.isFull = true),
      freeStorage: () => (storage.isFull = false),
      expireAccessToken: () => api.state.accessTokens.clear(),
      expireSession: () => {
        api.state.accessTokens.clear();
        api.state.refreshTokens.clear();
      },
      restart: () => {
        queue.stop();
        queue = startQueue(environment);
      },
      signIn: async () => {
        queue.stop();
        await steps.wait();
        steps.freeStorage();
        await services.tokenStorage.save(issueTokens(api.state, account));
        steps.restart();
      },
    };
    return {environment, lockedTopics, steps, getQueue: () => queue};
  }

  const stepNames = Object.keys(createSimulation().steps) as Array<
    keyof ReturnType<typeof createSimulation>['steps']
  >;
  const stepName = fc.constantFrom(...stepNames, 'answer', 'answer', 'answer');
  const sequence = fc.array(stepName, {maxLength: 40, size: 'max'});

  await fc.assert(
    fc.asyncProperty(sequence, async names => {
      const {environment, lockedTopics, steps, getQueue} = createSimulation();

      for (const name of [...names, 'reconnect', 'signIn', 'wait'] as const) {
        await steps[name]();
      }

      expect(listRatedTopics(environment)).toEqual(lockedTopics);
      expect(getQueue().getState()).toMatchObject({entries: [], refusals: []});
    }),
    {seed: 20270108, numRuns: 200},
  );
});
