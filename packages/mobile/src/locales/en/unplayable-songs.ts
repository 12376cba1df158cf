export const unplayableSongs = {
  title: 'Songs that can’t play',
  explanation_one:
    'Apple Music no longer offers this song, so your reign leaves it out. It rejoins the shuffle if it comes back.',
  explanation_other:
    'Apple Music no longer offers these {{count, number}} songs, so your reign leaves them out. They rejoin the shuffle if they come back.',
  empty: {
    title: 'Every song can play',
    message: 'If Apple Music withdraws a song in your library, you’ll find it here.',
  },
} as const;
