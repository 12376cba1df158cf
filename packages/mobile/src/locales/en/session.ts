export const session = {
  crash: {
    title: 'Something went wrong',
    message: 'Your reign and your Register are safe. Restart to pick up where you left off.',
    restart: 'Restart Regnal',
  },
  inactiveTab: {
    title: 'Regnal is open in another tab',
    message: 'One tab at a time keeps your reign in order.',
    takeOver: 'Use this tab',
  },
  storage_unavailable: {
    title: 'Regnal can’t open its storage',
    message: 'Nothing is lost. Make sure this device is unlocked and has free space.',
  },
  storage_corrupt: {
    title: 'Regnal’s data here is damaged',
    message:
      'Regnal can restore your reign and your Register from your account. Changes that never synced will be lost.',
    reset: 'Restore from my account',
  },
} as const;
