export const sentenceList = {
  title: 'Register',
  share: 'Share register',
  loading: 'Opening the Register',
  readOnly: 'Until you unlock Regnal on your iPhone, you can only look and show mercy here.',
  search: {
    open: 'Search',
    close: 'Close search',
    label: 'Title, artist or album',
    emptyTitle: 'No matches',
    emptyMessage: 'Check the spelling, or look under another tab.',
  },
  tabsLabel: 'Banished songs by state',
  tab: '{{state}} {{count, number}}',
  states: {
    awaiting: 'Awaiting',
    sent: 'Awaiting · sent',
    revocationPending: 'Awaiting · mercy',
    struck: 'Struck',
    spared: 'Spared',
  },
  explanations: {
    awaiting:
      'Out of the shuffle, but still in your library. Send a warrant and your Mac can delete it.',
    sent: 'On a warrant. Your Mac deletes it when you choose Carry out there. Until then, you can show mercy.',
    revocationPending:
      'Your mercy counts once it reaches Regnal’s server. Until then, a Mac that has its warrant could still delete this song.',
    struck: 'Deleted from your library.',
    spared: 'You showed mercy, and it returned to the shuffle.',
  },
  marks: {
    pending: 'Waiting to sync',
  },
  details: {
    sentencedAt: 'Banished in Reign {{number, number}}',
    sentInWarrantAt: 'Warrant sent',
    pending: 'A change hasn’t reached Regnal’s server or Apple Music yet. It’s retried on its own.',
  },
  empty: {
    awaiting: { title: 'No one awaits the axe.' },
    struck: {
      title: 'No one has been struck.',
      message: 'A banished song moves here once it’s deleted, by your Mac or by you in Music.',
    },
    spared: {
      title: 'No one has been spared.',
      message: 'Show mercy to an awaiting song, and it returns to the shuffle.',
    },
    createSentenceHint: {
      phone: 'Hold a song’s artwork while it plays to banish\u00a0it.',
      web: 'Choose Banish while a song plays, or press B.',
    },
  },
  revocation: {
    label: 'Show mercy',
    labelForSong: 'Show mercy to {{title}}',
    requested: 'You showed mercy',
    queued: 'Mercy is saved. It counts once you’re back online.',
  },
  warrant: {
    submit: 'Send warrant',
    submitWithCount_one: 'Send warrant · {{count, number}} song',
    submitWithCount_other: 'Send warrant · {{count, number}} songs',
    submitted: 'Warrant sent. Carry it out on your Mac.',
    queued: 'Warrant saved. It goes out once you’re back online.',
    firstTitle: 'Send your first warrant?',
    firstMessage: {
      phone: 'A warrant is a list of banished songs for your Mac. This phone deletes nothing.',
      web: 'A warrant is a list of banished songs for your Mac. This browser deletes nothing.',
    },
    steps: {
      send_one: 'Regnal for Mac receives {{count, number}} song.',
      send_other: 'Regnal for Mac receives {{count, number}} songs.',
      review: 'You review the list there, with time left to show mercy.',
      execute: 'Carry out deletes the songs from your library, on every device.',
    },
    noDevice: {
      phone: 'Your warrant needs a Mac to carry it out.',
      web: 'Your warrant needs a Mac to carry it out. Pair one in Settings on your phone.',
    },
    openPairing: 'Pair a Mac',
  },
  failures: {
    createSentence: 'Banishing didn’t go through',
    revokeSentence: 'Mercy didn’t go through',
    createPardon: 'The pardon didn’t go through',
    deletePardon: 'The pardon wasn’t removed',
    submitWarrant: 'The warrant wasn’t sent',
    dismiss: 'Dismiss',
  },
  manualRemoval: {
    notice_one: '{{count, number}} song is stuck in a Regnal playlist.',
    notice_other: '{{count, number}} songs are stuck in a Regnal playlist.',
    open: 'Fix it',
    title: 'Tidy your playlist',
    message:
      'Apple Music won’t let Regnal take these songs out of its playlists. Your shuffle isn’t affected.',
    steps: {
      openPlaylists: 'In Music, open Library, then Playlists.',
      openPlaylist: 'Open the playlist named under the song.',
      remove: 'Hold the song and choose Remove from Playlist.',
    },
    playlist: 'In “{{name}}”',
  },
} as const;
