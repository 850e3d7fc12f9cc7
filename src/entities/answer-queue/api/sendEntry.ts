import {
  type ApiClient,
  type AttemptResult,
  isPermanentRefusal,
  type OpenResult,
  readData,
} from '../../../shared/api';
import {sendWithTimezone} from '../../../shared/time';
import type {
  AttemptEntry,
  GradeEntry,
  OpenEntry,
  QueueEntry,
  Refusal,
} from '../model/entries';

/** The server's final response to an entry. */
export type EntryOutcome =
  | {type: 'opened'; entry: OpenEntry; result: OpenResult}
  | {type: 'rated'; entry: AttemptEntry; result: AttemptResult}
  | {type: 'graded'; entry: GradeEntry}
  | ({type: 'refused'} & Refusal);

/** Rejects on a transient failure. Every entry is idempotent, so it can be sent again. */
export async function sendEntry(
  api: ApiClient,
  entry: QueueEntry,
): Promise<EntryOutcome> {
  try {
    switch (entry.kind) {
      case 'open':
        return {type: 'opened', entry, result: await sendOpen(api, entry)};
      case 'attempt':
        return {type: 'rated', entry, result: await sendAttempt(api, entry)};
      case 'grade':
        await sendGrade(api, entry);
        return {type: 'graded', entry};
    }
  } catch (error) {
    if (isPermanentRefusal(error)) {
      return {type: 'refused', entry, code: error.code};
    }
    throw error;
  }
}

function sendOpen(api: ApiClient, entry: OpenEntry): Promise<OpenResult> {
  const {card, openedAt} = entry;
  const response = sendWithTimezone(
    timezone =>
      api.POST('/questions/{questionId}/open', {
        params: {path: {questionId: card.questionId}},
        body: {openedAt, timezone},
      }),
    entry.timezone,
  );
  return readData(response);
}

function sendAttempt(
  api: ApiClient,
  entry: AttemptEntry,
): Promise<AttemptResult> {
  const {card, clientId, chosenIndex, answeredAt} = entry;
  const body = {
    questionId: card.questionId,
    expectedReps: card.reps,
    revision: card.revision,
    clientId,
    chosenIndex,
    answeredAt,
  };
  const response = sendWithTimezone(
    timezone => api.POST('/attempts', {body: {...body, timezone}}),
    entry.timezone,
  );
  return readData(response);
}

async function sendGrade(
  api: ApiClient,
  {card, grade, attemptClientId}: GradeEntry,
): Promise<void> {
  await api.POST('/reviews/{questionId}', {
    params: {path: {questionId: card.questionId}},
    body: {grade, attemptClientId},
  });
}
