import type { PurchaseApi, PurchaseOutcome } from '@regnal/core';
import { Button, NoticeBanner, useAnnouncement } from '@regnal/ui';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTrackedAction } from '../hooks/use-action';
import { useAsyncValue } from '../hooks/use-async-value';
import { useClient } from '../hooks/use-client';
import { ActionError } from './action-error';

type Outcome = PurchaseOutcome | 'notFound';

/** Buy and Restore with their outcomes, or directions where this platform has no purchase. */
export function PurchaseControls() {
  const { t } = useTranslation('unlock');
  const { purchases } = useClient();
  return purchases ? (
    <PurchaseButtons purchases={purchases} />
  ) : (
    <NoticeBanner icon="smartphone" tone="accent" message={t('purchaseUnavailable')} />
  );
}

function PurchaseButtons({ purchases }: { purchases: PurchaseApi }) {
  const { t } = useTranslation(['unlock', 'common']);
  const loadPrice = useCallback(() => purchases.getPrice(), [purchases]);
  const { result: price, reload: reloadPrice } = useAsyncValue(loadPrice);
  const { runAction, isRunning, errorCode } = useTrackedAction();
  const [lastMethod, setLastMethod] = useState<'buy' | 'restore' | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function runPurchaseMethod(method: 'buy' | 'restore') {
    setLastMethod(method);
    setOutcome(null);
    void runAction(async () => setOutcome(await purchases[method]()));
  }

  const outcomeText = outcome && outcome !== 'unlocked' ? t(`outcomes.${outcome}`) : null;
  useAnnouncement(outcomeText);

  const isPaymentInProgress = outcome === 'pending' || outcome === 'unverified';

  return (
    <View className="gap-3">
      {outcomeText !== null && (
        <NoticeBanner
          icon={isPaymentInProgress ? 'clock' : 'info'}
          tone={isPaymentInProgress ? 'accent' : 'neutral'}
          message={outcomeText}
        />
      )}
      <ActionError errorCode={errorCode} />
      <View className="gap-1">
        {price.status === 'failed' ? (
          <NoticeBanner
            icon="alert-circle"
            tone="danger"
            message={t('priceFailed')}
            action={{ label: t('common:retry'), onPress: reloadPrice }}
          />
        ) : (
          <Button
            variant="accent"
            label={price.status === 'loaded' ? t('buy', { price: price.value }) : t('priceLoading')}
            isLoading={price.status === 'loading' || (isRunning && lastMethod === 'buy')}
            isDisabled={outcome === 'unverified' || (isRunning && lastMethod === 'restore')}
            onPress={() => runPurchaseMethod('buy')}
          />
        )}
        <Button
          variant="text"
          size="small"
          label={t('restore')}
          isLoading={isRunning && lastMethod === 'restore'}
          isDisabled={isRunning && lastMethod === 'buy'}
          onPress={() => runPurchaseMethod('restore')}
        />
      </View>
    </View>
  );
}
