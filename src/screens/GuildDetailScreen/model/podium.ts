import type {LeaderboardEntry} from '../../../shared/api';

export type PodiumRank = 1 | 2 | 3;

interface PodiumSlot {
  /** Sets the step's height and color, so tied entries have equal steps. */
  rank: PodiumRank;
  /** Absent for a vacant step. */
  entry: LeaderboardEntry | undefined;
}

/** The leaderboard position of each step, from left to right. */
const slotPositions: PodiumRank[] = [2, 1, 3];

export function getPodiumSlots(entries: LeaderboardEntry[]): PodiumSlot[] {
  return slotPositions.map(position => {
    const entry = entries[position - 1];
    // A tie only lowers a rank number, so these entries have ranks 1 to 3.
    return {entry, rank: entry ? (entry.rank as PodiumRank) : position};
  });
}

export function isOnPodium(
  entries: LeaderboardEntry[],
  userId: string,
): boolean {
  return getPodiumSlots(entries).some(({entry}) => entry?.userId === userId);
}

export function listEntriesBelowPodium(
  entries: LeaderboardEntry[],
): LeaderboardEntry[] {
  return entries.slice(slotPositions.length);
}
