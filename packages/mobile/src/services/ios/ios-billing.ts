import type { BillingPort, StoreTransaction } from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import type { NativeTransaction, StoreModule } from '../../../modules/regnal-store';
import { mapNativeError } from './native-error';

function toStoreTransaction(transaction: NativeTransaction): StoreTransaction {
  const { transactionId, signedTransaction } = transaction;
  return { transactionId, signedTransaction };
}

function mapError<Result>(call: Promise<Result>): Promise<Result> {
  return mapNativeError(call, 'purchase_failed');
}

export function createIosBilling(storeModule: StoreModule, productId: string): BillingPort {
  // The server learns of a refund from the App Store, so a revoked transaction is not passed on.
  const isPaidUnlock = (transaction: NativeTransaction): boolean =>
    transaction.productId === productId && !transaction.isRevoked;

  return {
    getPrice: () => mapError(storeModule.getPrice(productId)),

    async buy(accountId) {
      const purchase = await mapError(storeModule.purchaseProduct(productId, accountId));
      if (purchase.status !== 'purchased') return { status: purchase.status };
      if (!purchase.transaction) {
        throw new AppError('purchase_failed', 'A completed purchase has no transaction');
      }
      return { status: 'purchased', transaction: toStoreTransaction(purchase.transaction) };
    },

    async restore() {
      await mapError(storeModule.syncPurchases());
      const entitlement = (await mapError(storeModule.listEntitlements())).find(isPaidUnlock);
      return entitlement ? toStoreTransaction(entitlement) : null;
    },

    async verify() {
      const transactions = await mapError(storeModule.listUnfinishedTransactions());
      return transactions.filter(isPaidUnlock).map(toStoreTransaction);
    },

    finish: (transactionId) => mapError(storeModule.finishTransaction(transactionId)),

    subscribe(listener) {
      const subscription = storeModule.addListener('onTransactionUpdate', (transaction) => {
        if (isPaidUnlock(transaction)) listener(toStoreTransaction(transaction));
      });
      return () => subscription.remove();
    },
  };
}
