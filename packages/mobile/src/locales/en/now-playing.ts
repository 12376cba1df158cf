export const nowPlaying = {
  progress: '{{position, number}} of {{total, number}} songs played',
  artwork: 'Artwork for {{title}}',
  artworkHint: 'Use the Banish action to take this song out of the shuffle.',
  longPressHint: 'Hold the artwork to banish',
  longPressProgress: 'Keep holding',
  recentlyPlayed: 'Recently played',
  notices: {
    repeatedFailures: 'Playback stopped: these songs wouldn’t play. None was counted.',
    noDownloadedSongs: 'You’ve heard every downloaded song. The rest play when you’re back online.',
    subscriptionRequired: 'Playback stopped: your Apple Music subscription isn’t active.',
    interactionRequired: 'Your browser needs one more press of Play.',
    remote: { phone: 'Playing on your phone', web: 'Playing in a browser' },
    playHere: 'Play here',
    readOnly: 'Read-only. Unlock Regnal on your iPhone to play, pardon and banish here.',
    syncLibraryOff: 'Sync Library is off in Music’s settings, so some songs may not play.',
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
    message: 'Every remaining song is banished or unavailable. Show mercy, or add songs in Music.',
    openRegister: 'Open the Register',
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
