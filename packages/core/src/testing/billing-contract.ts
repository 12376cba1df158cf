import type { BillingPort, StoreTransaction } from '../ports';

const ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';

export interface BillingHarness {
  /** Over a store account with no purchase. */
  billing: BillingPort;
  /** Decides how the next `buy` ends. */
  setOutcome(outcome: 'success' | 'cancelled' | 'pending' | 'failed'): void;
  /** Resolves after the store has announced the transaction. */
  approvePendingPurchase(): void | Promise<void>;
}

export function describeBillingContract(
  name: string,
  createHarness: () => BillingHarness | Promise<BillingHarness>,
): void {
  describe(`${name} meets the BillingPort contract`, () => {
    let harness: BillingHarness;
    let billing: BillingPort;

    beforeEach(async () => {
      harness = await createHarness();
      billing = harness.billing;
    });

    async function buyUnlock(): Promise<StoreTransaction> {
      harness.setOutcome('success');
      const result = await billing.buy(ACCOUNT_ID);
      if (result.status !== 'purchased') throw new Error(`buy ended with status ${result.status}`);
      return result.transaction;
    }

    it('returns a price that is ready to display', async () => {
      expect(await billing.getPrice()).toMatch(/\d/);
    });

    it('returns a signed transaction for a purchase', async () => {
      expect(await buyUnlock()).toEqual({
        transactionId: expect.stringMatching(/./),
        signedTransaction: expect.stringMatching(/./),
      });
    });

    it('keeps a paid transaction until it is finished', async () => {
      const transaction = await buyUnlock();
      expect(await billing.verify()).toEqual([transaction]);
      await billing.finish(transaction.transactionId);
      expect(await billing.verify()).toEqual([]);
    });

    it('restores a finished purchase', async () => {
      const transaction = await buyUnlock();
      await billing.finish(transaction.transactionId);
      expect(await billing.restore()).toEqual(transaction);
    });

    it('restores nothing before a purchase', async () => {
      expect(await billing.restore()).toBeNull();
    });

    it.each(['cancelled', 'pending'] as const)(
      'creates no transaction for a %s purchase',
      async (outcome) => {
        harness.setOutcome(outcome);
        expect(await billing.buy(ACCOUNT_ID)).toEqual({ status: outcome });
        expect(await billing.verify()).toEqual([]);
      },
    );

    it('rejects a failed purchase with purchase_failed', async () => {
      harness.setOutcome('failed');
      await expect(billing.buy(ACCOUNT_ID)).rejects.toMatchObject({ code: 'purchase_failed' });
    });

    it('announces a pending purchase when it is approved', async () => {
      const transactions: StoreTransaction[] = [];
      const unsubscribe = billing.subscribe((transaction) => transactions.push(transaction));
      harness.setOutcome('pending');
      await billing.buy(ACCOUNT_ID);
      await harness.approvePendingPurchase();
      unsubscribe();
      expect(transactions).toHaveLength(1);
      expect(await billing.verify()).toEqual(transactions);
    });
  });
}
