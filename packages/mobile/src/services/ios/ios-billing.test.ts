import { describeBillingContract } from '@regnal/core/testing';

import { createNativeError, FakeEventEmitter } from '../testing/fake-event-emitter';
import { createIosBilling } from './ios-billing';

const PRODUCT_ID = 'app.regnal.unlock';

class FakeStoreModule extends FakeEventEmitter {
  outcome = 'success';
  entitlements = [];
  unfinishedTransactions = [];

  createTransaction(fields = {}) {
    const transaction = {
      transactionId: String(this.entitlements.length + 1),
      productId: PRODUCT_ID,
      signedTransaction: 'header.payload.signature',
      isRevoked: false,
      ...fields,
    };
    this.entitlements.push(transaction);
    this.unfinishedTransactions.push(transaction);
    return transaction;
  }

  getPrice = async () => '$4.99';
  syncPurchases = async () => undefined;
  listEntitlements = async () => this.entitlements;
  listUnfinishedTransactions = async () => this.unfinishedTransactions;

  async purchaseProduct() {
    if (this.outcome === 'failed') throw createNativeError('ERR_UNEXPECTED');
    if (this.outcome !== 'success') return { status: this.outcome, transaction: null };
    return { status: 'purchased', transaction: this.createTransaction() };
  }

  async finishTransaction(id) {
    this.unfinishedTransactions = this.unfinishedTransactions.filter(
      ({ transactionId }) => transactionId !== id,
    );
  }
}

function createHarness() {
  const store = new FakeStoreModule();
  return {
    store,
    billing: createIosBilling(store, PRODUCT_ID),
    setOutcome: (outcome) => void (store.outcome = outcome),
    approvePendingPurchase: () => store.emit('onTransactionUpdate', store.createTransaction()),
  };
}

describeBillingContract('iOS billing', createHarness);

describe.each([
  ['a refunded transaction', { isRevoked: true }],
  ['a transaction for another product', { productId: 'app.regnal.other' }],
])('%s', (_name, fields) => {
  it('is not listed as paid', async () => {
    const { store, billing } = createHarness();
    store.createTransaction(fields);

    expect(await billing.verify()).toEqual([]);
  });

  it('is not restored', async () => {
    const { store, billing } = createHarness();
    store.createTransaction(fields);

    expect(await billing.restore()).toBeNull();
  });

  it('is not announced', () => {
    const { store, billing } = createHarness();
    const listener = jest.fn();
    billing.subscribe(listener);

    store.emit('onTransactionUpdate', store.createTransaction(fields));

    expect(listener).not.toHaveBeenCalled();
  });
});
