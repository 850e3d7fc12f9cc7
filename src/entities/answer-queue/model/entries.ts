import * as v from 'valibot';

import type {FeedCard} from '../../../shared/api';
import {categories, tiers} from '../../rating';

export const feedCardSchema: v.GenericSchema<FeedCard> = v.object({
  questionId: v.string(),
  category: v.picklist(categories),
  topic: v.string(),
  tier: v.picklist(tiers),
  artKey: v.string(),
  stem: v.string(),
  options: v.pipe(v.array(v.string()), v.length(4)),
  revision: v.number(),
  isReview: v.boolean(),
  isOpened: v.boolean(),
  reps: v.number(),
  lastReview: v.nullable(v.string()),
});

const openEntrySchema = v.object({
  kind: v.literal('open'),
  card: feedCardSchema,
  openedAt: v.string(),
  timezone: v.string(),
  /** The end of the local date whose allowance the open uses. */
  resetsAt: v.string(),
});

const attemptEntrySchema = v.object({
  kind: v.literal('attempt'),
  card: feedCardSchema,
  clientId: v.string(),
  chosenIndex: v.number(),
  answeredAt: v.string(),
  /** The date of `answeredAt` in `timezone`, as YYYY-MM-DD. */
  localDate: v.string(),
  timezone: v.string(),
});

const gradeEntrySchema = v.object({
  kind: v.literal('grade'),
  card: feedCardSchema,
  attemptClientId: v.string(),
  grade: v.picklist(['again', 'hard', 'good', 'easy']),
});

/** Each entry holds its card, so that a restart can show it without the card cache. */
export const queueEntrySchema = v.variant('kind', [
  openEntrySchema,
  attemptEntrySchema,
  gradeEntrySchema,
]);

export const refusalSchema = v.object({
  entry: queueEntrySchema,
  /** The server's error code, which may be newer than this release. */
  code: v.string(),
});

export type OpenEntry = v.InferOutput<typeof openEntrySchema>;
export type AttemptEntry = v.InferOutput<typeof attemptEntrySchema>;
export type GradeEntry = v.InferOutput<typeof gradeEntrySchema>;
export type QueueEntry = v.InferOutput<typeof queueEntrySchema>;
export type Refusal = v.InferOutput<typeof refusalSchema>;
