export const unlock = {
  title: 'Take the crown',
  summary: 'Banish, pardon, send warrants, share cards and listen in your browser. Pay once.',
  reasons: {
    sentence: 'Banishing songs is part of the one-time unlock.',
    pardon: 'Pardoning songs is part of the one-time unlock.',
    warrant: 'Sending warrants is part of the one-time unlock.',
    pairing: 'Pairing a Mac is part of the one-time unlock.',
    shareCard: 'Share cards are part of the one-time unlock.',
    nextReign: 'Your first reign was free. The one-time unlock opens every reign after it.',
    webPlayback: 'Listening in your browser is part of the one-time unlock.',
  },
  benefits: {
    sentences: 'Banish songs for your Mac to delete',
    pardons: 'Pardon the ones you love',
    reigns: 'Endless reigns, here and in your browser',
    shareCards: 'Share cards of every reign',
  },
  terms: 'Pay once. No subscription.',
  buy: 'Unlock for {{price}}',
  priceLoading: 'Getting the price',
  priceFailed: 'The App Store didn’t send the price.',
  restore: 'Restore purchases',
  dismiss: 'Not now',
  unlocked: 'Regnal is unlocked. Long may you reign.',
  purchaseUnavailable:
    'The unlock is sold in Regnal for iPhone. Buy it there with this account, and it works here too.',
  outcomes: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    pending: 'Your purchase is waiting for approval. Regnal unlocks as soon as it goes through.',
    unverified:
      'Your purchase is safe, but Regnal can’t reach its server to confirm it. It will keep trying, and you won’t pay twice.',
    notFound: 'This Apple Account has no Regnal purchase to restore.',
  },
} as const;
