import {Mutex} from 'async-mutex';

import type {ApiClient} from '../../../shared/api';
import type {AccountStorage} from '../../session';
import {type EntryOutcome, sendEntry} from '../api/sendEntry';
import type {QueueEntry, Refusal} from './entries';
import {
  emptyQueueState,
  type QueueState,
  readQueueState,
  writeQueueState,
} from './queueStorage';

export type QueueEvent = {type: 'enqueued'; entry: QueueEntry} | EntryOutcome;

/** Called after each change of the state. A load and a dismissal have no event. */
type QueueListener = (event?: QueueEvent) => void;

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * One user's opens, attempts and grades on their way to the server. An entry is
 * persisted before it is sent, entries are sent one at a time in order, and an
 * entry is removed only after the server has accepted or refused it.
 */
export class AnswerQueue {
  private readonly api: ApiClient;
  private readonly storage: AccountStorage;
  /** Serializes changes of the state. It is never held during a request. */
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<QueueListener>();
  private state = emptyQueueState;
  private isLoaded = false;
  private isStopped = false;
  private activeReplay: Promise<void> | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(api: ApiClient, storage: AccountStorage) {
    this.api = api;
    this.storage = storage;
  }

  /** The state is empty until `load` resolves. */
  getState(): QueueState {
    return this.state;
  }

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: QueueListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the stored state once. Nothing is written until a read has succeeded. */
  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isLoaded) {
        this.setState(await readQueueState(this.storage));
        this.isLoaded = true;
      }
    });
  }

  /** Resolves once `entry` is persisted. If the write fails, it rejects and changes nothing. */
  async enqueue(entry: QueueEntry): Promise<void> {
    await this.load();
    await this.mutex.runExclusive(async () => {
      const state = {...this.state, entries: [...this.state.entries, entry]};
      await writeQueueState(this.storage, state);
      this.setState(state, {type: 'enqueued', entry});
    });
    this.replayInBackground();
  }

  /**
   * Resolves once the queue is empty. On a transient failure it rejects and
   * schedules a retry. Concurrent calls share one replay.
   */
  replay(): Promise<void> {
    this.activeReplay ??= this.sendEntries();
    return this.activeReplay;
  }

  /** Replays now, and restarts the backoff. */
  start(): void {
    this.isStopped = false;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.replayInBackground();
  }

  /** Stops sending. An entry in flight stays stored, for the user's next session. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  dismissRefusal(refusal: Refusal): Promise<void> {
    return this.updateState(state => ({
      ...state,
      refusals: state.refusals.filter(other => other !== refusal),
    }));
  }

  dismissUnreadableWarning(): Promise<void> {
    return this.updateState(state => ({...state, wasUnreadable: false}));
  }

  private replayInBackground(): void {
    // A failed replay has scheduled its own retry.
    this.replay().catch(() => undefined);
  }

  private async sendEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      await this.load();
      while (this.state.entries[0] && !this.isStopped) {
        const outcome = await sendEntry(this.api, this.state.entries[0]);
        // After a stop, the stored queue may belong to the user's next session.
        if (!this.isStopped) {
          await this.updateState(state => settleEntry(state, outcome), outcome);
          this.retryDelayMs = FIRST_RETRY_DELAY_MS;
        }
      }
    } catch (error) {
      this.scheduleRetry();
      throw error;
    } finally {
      this.activeReplay = null;
    }
  }

  private scheduleRetry(): void {
    if (!this.isStopped) {
      this.retryTimer = setTimeout(
        () => this.replayInBackground(),
        this.retryDelayMs,
      );
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  /**
   * For a change that needs no durability: if the write fails, a restart at
   * worst repeats an idempotent request or a notice.
   */
  private updateState(
    update: (state: QueueState) => QueueState,
    event?: QueueEvent,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.setState(update(this.state), event);
      await writeQueueState(this.storage, this.state).catch(() => undefined);
    });
  }

  private setState(state: QueueState, event?: QueueEvent): void {
    this.state = state;
    this.listeners.forEach(listener => listener(event));
  }
}

function settleEntry(state: QueueState, outcome: EntryOutcome): QueueState {
  const {entry} = outcome;
  // The outcome of an attempt supersedes the refusal of the same card's open.
  const refusals = state.refusals.filter(
    refusal =>
      refusal.entry.kind !== 'open' ||
      refusal.entry.card.questionId !== entry.card.questionId,
  );
  if (outcome.type === 'refused') {
    refusals.push({entry, code: outcome.code});
  }
  return {
    ...state,
    entries: state.entries.filter(other => other !== entry),
    refusals,
  };
}
