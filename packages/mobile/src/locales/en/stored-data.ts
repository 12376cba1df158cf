export const storedData = {
  title: 'What Regnal stores',
  headline: 'No ads, no analytics, no tracking.',
  introduction:
    'Regnal’s server keeps only what it needs to sync your devices and to pass warrants to your Mac.',
  storedHeading: 'On the server',
  stored: {
    account: {
      title: 'Your account',
      message: 'Your email address or Apple sign-in, and a record of each signed-in device.',
    },
    reigns: {
      title: 'Your reigns',
      message:
        'The order of the current reign as song IDs, which of them have played, and where you paused. Past reigns keep only dates and a count.',
    },
    songs: {
      title: 'Banished and pardoned songs',
      message:
        'Their titles, artists and dates, and your warrants. A banished song also keeps its album, length, track number and artwork link, so your Mac finds the right one.',
    },
    devices: { title: 'Paired Macs', message: 'Each Mac’s name and when it was last seen.' },
    purchase: { title: 'Your purchase', message: 'The App Store’s transaction ID.' },
  },
  notStoredHeading: 'Never on the server',
  notStored: {
    library: {
      title: 'The rest of your library',
      message: 'The names of your other songs, and your access to Apple Music.',
    },
    shareCards: { title: 'Share cards', message: 'They’re drawn on your device.' },
    payment: { title: 'Payment details', message: 'Only Apple sees them.' },
  },
  closingNote: 'Export or delete all of it from Settings, at any time.',
} as const;
