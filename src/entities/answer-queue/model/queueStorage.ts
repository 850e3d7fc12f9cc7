import * as v from 'valibot';

import type {AccountStorage} from '../../session';
import {queueEntrySchema, refusalSchema} from './entries';

const QUEUE_KEY = 'answerQueue';

/** A release that increments this must keep reading every earlier version. */
const FORMAT_VERSION = 1;

const queueStateSchema = v.object({
  /** Unsent requests, oldest first. */
  entries: v.array(queueEntrySchema),
  /** Kept until the user has seen them. */
  refusals: v.array(refusalSchema),
  /** True until the user has been told that an unreadable queue was set aside. */
  wasUnreadable: v.boolean(),
});

const versionedJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({version: v.number()}),
);

export type QueueState = v.InferOutput<typeof queueStateSchema>;

export const emptyQueueState: QueueState = {
  entries: [],
  refusals: [],
  wasUnreadable: false,
};

/** A later release wrote the queue. It stays untouched until that release is back. */
export class NewerFormatError extends Error {
  constructor(version: number) {
    super(
      `answer queue has version=${version}; this release reads version=${FORMAT_VERSION}`,
    );
    this.name = 'NewerFormatError';
  }
}

/** Copies an unreadable queue to a key of its own before it returns an empty one. */
export async function readQueueState(
  storage: AccountStorage,
): Promise<QueueState> {
  const text = await storage.getItem(QUEUE_KEY);
  if (text === null) {
    return emptyQueueState;
  }
  const json = v.safeParse(versionedJsonSchema, text);
  if (json.success && json.output.version > FORMAT_VERSION) {
    throw new NewerFormatError(json.output.version);
  }
  const state = v.safeParse(queueStateSchema, json.output);
  if (state.success) {
    return state.output;
  }
  await storage.setItem(`${QUEUE_KEY}/unreadable/${Date.now()}`, text);
  return {...emptyQueueState, wasUnreadable: true};
}

export function writeQueueState(
  storage: AccountStorage,
  state: QueueState,
): Promise<void> {
  return storage.setItem(
    QUEUE_KEY,
    JSON.stringify({version: FORMAT_VERSION, ...state}),
  );
}
