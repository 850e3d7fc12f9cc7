import * as v from 'valibot';

import {feedCardSchema} from '../../../entities/answer-queue';
import type {AccountStorage} from '../../../entities/session';
import type {FeedCard} from '../../../shared/api';
import type {Counters} from './types';

const CACHE_KEY = 'cardCache';
const FORMAT_VERSION = 1;

/** What the feed needs to start without a network. */
export interface CardCache {
  cards: FeedCard[];
  serverCounters: Counters;
  clockOffsetMs: number;
}

const storedCacheSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    cards: v.array(feedCardSchema),
    serverCounters: v.object({
      dailyLimit: v.number(),
      newRemainingCount: v.nullable(v.number()),
      dueReviewCount: v.number(),
      resetsAt: v.pipe(v.string(), v.isoTimestamp()),
    }),
    clockOffsetMs: v.number(),
  }),
);

/** Returns null for a missing or unreadable cache: the server can supply all of it again. */
export async function readCardCache(
  storage: AccountStorage,
): Promise<CardCache | null> {
  const text = await storage.getItem(CACHE_KEY).catch(() => null);
  const cache = v.safeParse(storedCacheSchema, text);
  return cache.success ? cache.output : null;
}

/** Ignores a failed write: the server refuses any card that is stale in the older cache. */
export function writeCardCache(
  storage: AccountStorage,
  cache: CardCache,
): Promise<void> {
  return storage
    .setItem(CACHE_KEY, JSON.stringify({version: FORMAT_VERSION, ...cache}))
    .catch(() => undefined);
}
