import type {QueueEntry} from '../../../entities/answer-queue';
import type {
  AttemptResult,
  Category,
  FeedCard,
  FeedPage,
  Grade,
} from '../../../shared/api';

export type CardProgress =
  | {status: 'closed'}
  | {status: 'open'}
  | {status: 'queued'; chosenIndex: number}
  | {
      status: 'rated';
      chosenIndex: number;
      clientId: string;
      result: AttemptResult;
      /** The grade that the user sees, which may still be in the answer queue. */
      grade: Grade;
      /** The grade that the server holds. */
      acceptedGrade: Grade;
      hasUnseenPromotion: boolean;
    }
  | {status: 'refused'; chosenIndex: number | null; code: string};

export interface FeedItem {
  /** Increases along the feed. */
  id: number;
  card: FeedCard;
  progress: CardProgress;
}

export type Counters = Pick<
  FeedPage,
  'dailyLimit' | 'newRemainingCount' | 'dueReviewCount' | 'resetsAt'
>;

export interface FeedFilter {
  category?: Category;
  /** Skips the due reviews until the new cards run out. */
  newOnly?: boolean;
}

/** The next GET /feed. */
export interface PageRequest extends FeedFilter {
  /** Changes with every page and every new cursor chain. */
  id: number;
  /** Undefined starts a cursor chain. Null means that the chain has no more pages. */
  cursor?: string | null;
}

export interface ReceivedPage {
  requestId: number;
  page: FeedPage;
  /** The entries enqueued or sent while the page was in flight. */
  concurrentEntries: QueueEntry[];
}

/**
 * How much of the server's feed the items cover. It is `none` from a start or a
 * filter change until a page or the saved cards are shown.
 */
export type Coverage = 'none' | 'partial' | 'allReviews' | 'allCards';

export interface FeedSession {
  /** False until the card cache and the answer queue have been read. */
  isRestored: boolean;
  coverage: Coverage;
  items: FeedItem[];
  nextItemId: number;
  /** The user is at the first visible item whose id is at least this, or else at the end card. */
  cursorId: number;
  /** The pager's coordinate of the current card: swipes forward minus swipes back. */
  position: number;
  /** Unanswered cards outside `items`, shown if no page arrives. */
  savedCards: FeedCard[];
  /** As the server last reported them, without `pendingEntries`. */
  serverCounters: Counters | null;
  /** A copy of the answer queue's entries. */
  pendingEntries: QueueEntry[];
  pageRequest: PageRequest;
}

export interface FeedRootState {
  feedSession: FeedSession;
}

export interface Failure {
  error: Error;
  retry: () => void;
}
