export const musicAccess = {
  checking: 'Checking Apple Music',
  requestAccess: 'Connect Apple Music',
  openSettings: 'Open Settings',
  openMusic: 'Open Apple Music',
  unchanged: 'Nothing has changed yet.',
  progressKept: 'Your reign and your Register are kept.',
  notDetermined: {
    title: 'Bring in your library',
    message: 'Regnal plays your songs through Apple Music, so it needs your permission.',
    permissions: {
      read: 'Reads your library, to shuffle all of it',
      write: 'Rates the songs you pardon or banish, and keeps a playlist of each',
      noDeletion: 'Never deletes a song: only Regnal for\u00a0Mac does that',
    },
  },
  denied: {
    title: 'Regnal can’t reach your music yet',
    message: 'Access to Apple Music is turned off. Turn it on in three steps.',
    steps: ['Open Settings', 'Tap Apps, then Regnal', 'Turn on Media & Apple Music'],
  },
  deniedInBrowser: {
    title: 'Regnal can’t reach your music yet',
    message: 'Apple didn’t give Regnal access. It takes three steps.',
    steps: ['Choose Connect Apple Music', 'Sign in to your Apple Account', 'Choose Allow'],
  },
  restricted: {
    title: 'Apple Music is restricted',
    message: 'Screen Time or a device profile keeps apps from using your music.',
    steps: [
      'Open Settings, then Screen Time',
      'Tap Content & Privacy Restrictions',
      'Allow changes for Media & Apple Music',
    ],
  },
  noSubscription: {
    title: 'You need an Apple Music subscription',
    message: 'Regnal can’t play without an active one.',
    steps: ['Open Apple Music', 'Start or renew your subscription', 'Come back and try again'],
  },
  syncLibraryOff: {
    title: 'Turn on Sync Library',
    message: 'Without it, Apple Music can’t show Regnal the songs you own.',
    steps: ['Open Settings', 'Tap Apps, then Music', 'Turn on Sync Library'],
  },
  unreachable: {
    title: 'Apple Music isn’t answering',
    message: 'Regnal needs a connection to check your subscription.',
    steps: ['Check Wi-Fi or mobile data', 'Wait a moment, then try again'],
  },
} as const;
