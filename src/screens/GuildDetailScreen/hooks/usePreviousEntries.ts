import {useState} from 'react';

import type {LeaderboardEntry} from '../../../shared/api';

/** The leaderboard before its latest change. Empty until it has changed. */
export function usePreviousEntries(
  entries: LeaderboardEntry[] | undefined,
): LeaderboardEntry[] {
  const [latestEntries, setLatestEntries] = useState(entries);
  const [previousEntries, setPreviousEntries] = useState<LeaderboardEntry[]>(
    [],
  );
  if (entries !== latestEntries) {
    setPreviousEntries(latestEntries ?? []);
    setLatestEntries(entries);
  }
  return previousEntries;
}
