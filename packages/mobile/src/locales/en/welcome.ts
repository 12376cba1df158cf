export const welcome = {
  title: 'Hear every song you\u00a0own. Once.',
  message:
    'A true shuffle of your whole Apple Music library. Pardon what you love, banish the rest.',
  sessionExpired: 'Your session ended. Sign in again: nothing you did is lost.',
  signInWithApple: 'Sign in with Apple',
  or: 'or',
  requestLink: 'Email me a sign-in link',
  footnote: 'Needs Apple Music. No ads, no analytics, no tracking.',
  linkSent: {
    title: 'Check your email',
    message: 'We sent a sign-in link to {{email}}. Open it on this device within 15 minutes.',
    resend: 'Send it again',
    resent: 'A new link is on its way.',
    changeEmail: 'Use another address',
  },
} as const;
