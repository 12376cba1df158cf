import {
  Button,
  Card,
  Screen,
  SegmentedControl,
  sizes,
  StatusView,
  Switch,
  Text,
} from '@regnal/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewInstance } from 'react-native';

import { ActionError } from '../../components/action-error';
import { BackHeader } from '../../components/back-header';
import { getCaptureWidth } from './card-capture';
import { ReignStepper } from './reign-stepper';
import { ShareCardView } from './share-card-view';
import { useShareCardScreen } from './use-share-card-screen';

export function ShareCardScreen() {
  const { t } = useTranslation(['shareCard', 'common']);
  const captureViewRef = useRef<ViewInstance>(null);
  const screen = useShareCardScreen(captureViewRef);
  const { card, reignNumber } = screen;
  const previewWidth = Math.min(useWindowDimensions().width, sizes.form) - 2 * sizes.gutter;
  const header = <BackHeader title={t('title')} />;

  if (!screen.isLoaded) {
    return (
      <Screen header={header} maxWidth={sizes.form}>
        <StatusView title={t('loading')} />
      </Screen>
    );
  }

  return (
    <View className="flex-1 overflow-hidden">
      {/* The copy that is captured. The opaque screen covers it. */}
      <View aria-hidden className="absolute left-0 top-0">
        <ShareCardView ref={captureViewRef} card={card} width={getCaptureWidth()} />
      </View>
      <Screen
        header={header}
        maxWidth={sizes.form}
        contentClassName="gap-4"
        footer={
          <>
            <ActionError errorCode={screen.errorCode} />
            <Button
              icon="share"
              label={t('common:share')}
              isLoading={screen.isSharing}
              onPress={screen.shareCard}
            />
          </>
        }
      >
        {reignNumber !== undefined && (
          <SegmentedControl
            label={t('sourceLabel')}
            options={[
              { value: 'reign', label: t('common:reignNumber', { number: reignNumber }) },
              { value: 'sentenceList', label: t('sentenceList') },
            ]}
            value={screen.sourceType}
            onChange={screen.setSourceType}
          />
        )}
        <View className="overflow-hidden rounded-card">
          <ShareCardView card={card} width={previewWidth} />
          <View className="pointer-events-none absolute inset-0 rounded-card border border-accent-border" />
          {card.source.type !== 'sentenceList' && (
            <ReignStepper
              reignNumbers={screen.reignNumbers}
              value={card.source.number}
              onChange={screen.setReignNumber}
            />
          )}
        </View>
        <Card className="flex-row items-center gap-3 px-4 py-3.5">
          <View className="flex-1">
            <Text variant="bodyMedium">{t('reveal.label')}</Text>
            <Text variant="caption" color="mutedForeground">
              {t(screen.isRedacted ? 'reveal.off' : 'reveal.on')}
            </Text>
          </View>
          <Switch
            label={t('reveal.label')}
            value={!screen.isRedacted}
            onChange={(isRevealed) => screen.setIsRedacted(!isRevealed)}
          />
        </Card>
      </Screen>
    </View>
  );
}
