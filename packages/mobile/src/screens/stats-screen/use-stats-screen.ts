import type { ReignProgress, ReignSummary } from '@regnal/core';
import {
  countSongs,
  getDaysSinceFirstReign,
  type SongCounts,
  type SongRecords,
} from '@regnal/core/stats';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useNow } from '../../hooks/use-now';
import { useSongRecords } from '../../hooks/use-song-records';

interface StatsModel {
  now: number;
  records: SongRecords & { isLoaded: boolean };
  currentReign: ReignProgress | null;
  counts: SongCounts;
  /** Newest first. */
  pastReigns: ReignSummary[];
  daysSinceFirstReign: number;
}

export function useStatsScreen(): StatsModel {
  const { account, reign } = useClient();
  const now = useNow();
  const records = useSongRecords();
  const currentReign = useStore(reign.store, (state) => state.current);
  const pastReigns = useStore(reign.store, (state) => state.pastReigns);
  const storedStartedAt = useStore(account.store, (state) => state.account.firstReignStartedAt);
  // The account has no date until the first reign reaches the server.
  const firstReignStartedAt = storedStartedAt ?? (pastReigns[0] ?? currentReign)?.startedAt ?? null;

  return {
    now,
    records,
    currentReign,
    counts: useMemo(() => countSongs(records), [records]),
    pastReigns: useMemo(() => [...pastReigns].reverse(), [pastReigns]),
    daysSinceFirstReign: getDaysSinceFirstReign(firstReignStartedAt, now),
  };
}
