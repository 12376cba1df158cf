export const signInLink = {
  title: 'One more step',
  message: 'Confirm that you asked for this link, and you’re in.',
  signedInMessage:
    'You’re already signed in here. This link either adds its address to your account or switches to that address’s account.',
  confirm: 'Sign in',
  confirmSignedIn: 'Continue',
  confirmInBrowser: 'Sign in to this browser',
  openInApp: 'Open in the Regnal app',
  confirmed: 'Email address confirmed.',
  link_expired: {
    title: 'This link has expired',
    message: 'A link works for 15 minutes. Ask for a new one, and open it right away.',
  },
  link_invalid: {
    title: 'This link no longer works',
    message: 'A link works only once. If you copied it, part of it may be missing.',
  },
  requestNewLink: 'Get a new link',
  backToApp: 'Back to Regnal',
} as const;
