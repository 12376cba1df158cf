export const linkEmail = {
  title: 'Link an email',
  explanation:
    'Add an address, and you can sign in to this account with an email link wherever Sign in with Apple isn’t at hand.',
  currentEmail: 'It replaces {{email}}.',
  emailLabel: 'Email address',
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
