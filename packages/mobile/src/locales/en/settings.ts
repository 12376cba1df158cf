export const settings = {
  title: 'Settings',
  unlocked: {
    title: 'The crown is yours',
    message: 'Regnal is unlocked on every device you sign in to.',
  },
  library: 'Library',
  scan: {
    label: 'Re-scan library',
    progress: '{{readCount, number}} of {{totalCount, number}}',
    unchanged_one: 'No changes. Your library has {{count, number}} playable song.',
    unchanged_other: 'No changes. Your library has {{count, number}} playable songs.',
    changed_one:
      '{{addedCount, number}} added, {{removedCount, number}} removed. Your library has {{count, number}} playable song.',
    changed_other:
      '{{addedCount, number}} added, {{removedCount, number}} removed. Your library has {{count, number}} playable songs.',
  },
  unplayableSongs: 'Songs that can’t play',
  pairing: 'Pair a Mac',
  deviceCount: '{{count, number}} paired',
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  signedInWithApple: 'Signed in with Apple',
  linkEmail: 'Link an email',
  storedData: 'What Regnal stores',
  export: 'Export my data',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your reign and your Register will be here when you sign in again.',
    unsentChanges_one:
      '{{count, number}} change hasn’t reached your account yet. It stays on this device until you sign in here again.',
    unsentChanges_other:
      '{{count, number}} changes haven’t reached your account yet. They stay on this device until you sign in here again.',
    confirmWithUnsentChanges: 'Sign out anyway',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'This erases your reigns, Register, pardons and paired Macs from Regnal’s server and this phone. It can’t be undone.',
    libraryNote: 'Your Apple Music library, ratings and playlists stay as they are.',
    purchaseNote: 'You can restore your purchase to a new account.',
    confirm: 'Delete for good',
    done: 'Your account was deleted.',
  },
  privacyNote: 'No ads, no analytics, no tracking.',
} as const;
