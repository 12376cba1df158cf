export const libraryImport = {
  title: 'Reading your library',
  connecting: 'Looking for your reign',
  total_one: 'of {{count, number}} song',
  total_other: 'of {{count, number}} songs',
  counting: 'songs so far',
  footnote: 'Your first reign begins when every song is counted.',
  refresh: 'Refresh',
  empty: {
    title: 'Nothing to play yet',
    noSongs: 'Your library is empty — add songs in Music, then refresh.',
    noEligibleSongs:
      'None of the songs in your library can play. Add songs in Music, then refresh.',
  },
  failed: 'The import stopped',
  serverUnreachable: {
    title: 'Waiting for a connection',
    message: 'Regnal first checks whether your account already has a reign. It keeps trying.',
  },
} as const;
