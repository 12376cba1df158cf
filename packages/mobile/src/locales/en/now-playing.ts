export const nowPlaying = {
  progress: '{{position, number}} of {{total, number}} songs played',
  artwork: 'Artwork for {{title}}',
  artworkHint: 'Use the Banish action to take this song out of the shuffle.',
  longPressHint: 'Hold the artwork to banish',
  longPressProgress: 'Keep holding',
  recentlyPlayed: 'Recently played',
  notices: {
    repeatedFailures: 'Playback stopped: these songs wouldn’t play. None was counted.',
    noDownloadedSongs: 'No downloaded song is left to play. The rest play when you’re back online.',
    subscriptionRequired: 'Playback stopped: your Apple Music subscription isn’t active.',
    interactionRequired: 'Your browser needs one more press of Play.',
    remote: { phone: 'Playing on your phone', web: 'Playing in a browser' },
    playHere: 'Play here',
    readOnly: 'Read-only. Unlock Regnal on your iPhone to play, pardon and banish here.',
    syncLibraryOff: 'Turn on Sync Library in Music’s settings, or some songs won’t play.',
    unreachable: 'Apple Music isn’t answering.',
    firstReign: 'A reign plays every song once before any repeats.',
    learnMore: 'More',
  },
  noReign: {
    title: 'Your reign begins on your phone',
    message:
      'Sign in to the Regnal app with this account and let it read your library. Your reign then appears here.',
  },
  noSong: {
    title: 'Nothing left to play',
    message:
      'Every song is banished, deleted or unavailable. Show mercy, or add songs in\u00a0Music.',
    openRegister: 'Open the Register',
    scanLibrary: 'Re-scan library',
  },
  help: {
    title: 'How Regnal works',
    dismiss: 'Got it',
    reign: {
      title: 'A reign',
      message:
        'One pass through your whole library, in random order. A song counts after 30 seconds, or when you skip it.',
    },
    pardon: { title: 'A pardon', message: 'The heart marks a song as loved in Apple Music.' },
    sentence: {
      title: 'A banishment',
      message: 'The song leaves the shuffle and waits in the Register, until you show mercy.',
    },
    warrant: {
      title: 'A warrant',
      message: 'It sends banished songs to Regnal for Mac. Only your Mac deletes anything.',
    },
  },
  shortcuts: {
    label: 'Keyboard shortcuts',
    space: 'Space',
  },
} as const;
