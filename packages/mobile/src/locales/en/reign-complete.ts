export const reignComplete = {
  overline: 'Every song, exactly once',
  title: 'Reign {{number, number}}\nis complete',
  summary: '{{songs}} in {{days}}',
  summaryWithinDay: '{{songs}} in less than a day',
  banished: 'Banished',
  pardoned: 'Pardoned',
  banishedPercent: 'Ruthless',
  beginNextReign: 'Begin next reign',
  openStats: 'Close and see stats',
  noEligibleSongs: 'No song is left to play. Show mercy or add songs in Music, then try again.',
} as const;
