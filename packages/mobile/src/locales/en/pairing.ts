export const pairing = {
  title: 'Pair a Mac',
  code: {
    prompt: 'Enter this code on your Mac',
    label: 'Pairing code: {{characters}}',
    loading: 'Getting a code',
    failed: 'No code yet',
    expiresIn: 'Expires in {{duration}}',
    copy: 'Copy',
    copyLabel: 'Copy code',
    copied: 'Code copied',
  },
  paired: {
    title: '{{name}} is paired',
    message: 'Your warrants will be waiting there whenever you open Regnal for Mac.',
    pairAnother: 'Pair another Mac',
  },
  locked: {
    title: 'Pairing needs the unlock',
    message: 'Your Mac deletes the songs that you banish. This phone can’t.',
    unlock: 'See the unlock',
  },
  steps: {
    heading: 'How it works',
    download: 'Get Regnal for Mac. It’s free.',
    enterCode: 'Open it and enter the code.',
    executeWarrant: 'Review the list, then choose Carry out.',
  },
  download: {
    title: 'Regnal for Mac',
    copy: 'Copy link',
    copied: 'Link copied. Open it on your Mac.',
  },
  devices: {
    heading: 'Paired Macs',
    empty: 'None yet. Your Mac appears here once you enter the code.',
    lastSeen: 'Last seen {{time}}',
    delete: 'Unpair',
    deleteLabel: 'Unpair {{name}}',
    confirmationTitle: 'Unpair this Mac?',
    confirmationMessage:
      '{{name}} will no longer see or carry out your warrants. You can pair it again with a new code.',
    deleted: 'Mac unpaired',
  },
} as const;
