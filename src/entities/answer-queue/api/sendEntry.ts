import {
  type ApiClient,
  type AttemptResult,
  isPermanentRefusal,
  type OpenResult,
  readData,
} from '../../../shared/api';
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

function sendOpen(
  api: ApiClient,
  {card, openedAt, timezone}: OpenEntry,
): Promise<OpenResult> {
  return readData(
    api.POST('/questions/{questionId}/open', {
      params: {path: {questionId: card.questionId}},
      body: {openedAt, timezone},
    }),
  );
}

function sendAttempt(
  api: ApiClient,
  {card, clientId, chosenIndex, answeredAt, timezone}: AttemptEntry,
): Promise<AttemptResult> {
  return readData(
    api.POST('/attempts', {
      body: {
        questionId: card.questionId,
        expectedReps: card.reps,
        revision: card.revision,
        clientId,
        chosenIndex,
        answeredAt,
        timezone,
      },
    }),
  );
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
