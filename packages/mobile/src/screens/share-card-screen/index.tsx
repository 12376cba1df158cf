import { Button, Screen, SegmentedControl, Skeleton, useIsWide } from '@regnal/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { ActionError } from '../../components/action-error';
import { BackHeader } from '../../components/back-header';
import { CARD_ASPECT_RATIO, getCaptureWidth } from './card-capture';
import { CardPreview } from './card-preview';
import { ReignStepper } from './reign-stepper';
import { RevealSwitch } from './reveal-switch';
import { ShareCardView } from './share-card-view';
import { useShareCardScreen } from './use-share-card-screen';

export function ShareCardScreen() {
  const { t } = useTranslation(['shareCard', 'common']);
  const isWide = useIsWide();
  const captureViewRef = useRef<ViewInstance>(null);
  const model = useShareCardScreen(captureViewRef);
  const { card, reignNumber } = model;
  const header = <BackHeader title={t('title')} />;

  if (!model.isLoaded) {
    return (
      <Screen header={header}>
        <Skeleton label={t('loading')}>
          <View className="mb-4 h-touch-target max-w-form rounded-md bg-card" />
          <View
            className="max-w-form rounded-card bg-card"
            style={{ aspectRatio: CARD_ASPECT_RATIO }}
          />
        </Skeleton>
      </Screen>
    );
  }

  const sourceControl = reignNumber !== undefined && (
    <SegmentedControl
      label={t('sourceLabel')}
      options={[
        { value: 'reign', label: t('common:reignNumber', { number: reignNumber }) },
        { value: 'sentenceList', label: t('sentenceList') },
      ]}
      value={model.sourceType}
      onChange={model.setSourceType}
    />
  );
  const preview = (
    <CardPreview card={card}>
      {card.source.type !== 'sentenceList' && (
        <ReignStepper
          reignNumbers={model.reignNumbers}
          value={card.source.number}
          onChange={model.setReignNumber}
        />
      )}
    </CardPreview>
  );
  const revealSwitch = (
    <RevealSwitch isRedacted={model.isRedacted} onChange={model.setIsRedacted} />
  );
  const shareButton = (
    <>
      <ActionError errorCode={model.errorCode} />
      <Button
        icon="share"
        label={t('common:share')}
        isLoading={model.isSharing}
        onPress={model.shareCard}
      />
    </>
  );

  return (
    <View className="flex-1 overflow-hidden">
      {/* The copy that is captured. The opaque screen covers it. */}
      <View aria-hidden className="absolute left-0 top-0">
        <ShareCardView ref={captureViewRef} card={card} width={getCaptureWidth()} />
      </View>
      {isWide ? (
        <Screen header={header} contentClassName="flex-row gap-6 pt-2">
          <View className="flex-1">{preview}</View>
          <View className="flex-1 gap-4">
            {sourceControl}
            {revealSwitch}
            {shareButton}
          </View>
        </Screen>
      ) : (
        <Screen header={header} contentClassName="gap-4" footer={shareButton}>
          {sourceControl}
          {preview}
          {revealSwitch}
        </Screen>
      )}
    </View>
  );
}
