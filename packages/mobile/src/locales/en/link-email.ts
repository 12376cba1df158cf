export const linkEmail = {
  title: 'Link an email',
  explanation:
    'Add an address to sign in by email link too, such as in a browser or on another phone.',
  currentEmail: 'It replaces {{email}}.',
  submit: 'Email me a link',
  sent: {
    title: 'Check your email',
    message: 'Open the link we sent to {{email}} on this phone. It works for 15 minutes.',
    edit: 'Use another address',
  },
  linked: {
    title: 'Email linked',
    message: 'You can now sign in with {{email}}.',
    done: 'Done',
  },
} as const;
