import { describeBillingContract } from '@regnal/core/testing';

import { FakeBilling } from './fake-billing';

describeBillingContract('FakeBilling', () => {
  const billing = new FakeBilling();
  return {
    billing,
    setOutcome: (outcome) => (billing.outcome = outcome),
    approvePendingPurchase: () => billing.approvePendingPurchase(),
  };
});
