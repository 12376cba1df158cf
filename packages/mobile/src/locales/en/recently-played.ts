export const recentlyPlayed = {
  title: 'Recently played',
  explanation: 'Pass judgment on the songs that played while you weren’t looking.',
  createSentence: 'Banish {{title}}',
  banished: 'Banished',
  missingDetails_one: 'The details of {{count, number}} song aren’t available.',
  missingDetails_other: 'The details of {{count, number}} songs aren’t available.',
  empty: {
    title: 'Nothing has played yet',
    message: 'Your last 50 songs will be here, ready to pardon or banish.',
  },
} as const;
