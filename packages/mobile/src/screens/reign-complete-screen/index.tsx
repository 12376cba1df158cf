import { getReignDayCount } from '@regnal/core/stats';
import {
  Button,
  durations,
  Entrance,
  IconButton,
  LogoIcon,
  RaysBackdrop,
  Screen,
  sizes,
  Text,
  useHasLargeText,
  useIsShort,
  useIsWide,
} from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ActionError } from '../../components/action-error';
import { SnackbarInset } from '../../components/snackbar-inset';
import { useClient } from '../../hooks/use-client';
import { ReignStats } from './reign-stats';
import { useCountUp } from './use-count-up';
import { useReignCompleteScreen } from './use-reign-complete-screen';

export function ReignCompleteScreen() {
  const { t } = useTranslation(['reignComplete', 'common']);
  const reign = useStore(useClient().reign.store, (state) => state.current);
  const model = useReignCompleteScreen();
  const countUp = useCountUp();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  if (!reign?.endedAt) return null;

  const dayCount = getReignDayCount({ startedAt: reign.startedAt, endedAt: reign.endedAt });
  const songs = t('common:songCount', { count: reign.position });
  // These buttons appear where Skip was, so an extra tap on Skip must not reach them.
  const buttons = (
    <View
      className="gap-2.5"
      style={{ opacity: countUp.fraction, pointerEvents: countUp.isFinished ? 'auto' : 'none' }}
    >
      <ActionError errorCode={model.errorCode} />
      <Button
        variant="accent"
        label={t('beginNextReign')}
        isLoading={model.isRunning}
        onPress={model.beginNextReign}
      />
      <Button
        variant="secondary"
        icon="share"
        label={t('common:share')}
        onPress={() => model.openShareCard(reign.number)}
      />
    </View>
  );

  return (
    <Screen
      maxWidth={sizes.form}
      contentClassName="wide:justify-center"
      backdrop={<RaysBackdrop isRotating centerY="26%" diameter={isWide ? 1200 : 720} />}
    >
      {!isWide && (
        <View className="absolute right-3 top-2 z-10">
          <IconButton icon="x" label={t('openStats')} onPress={model.openStats} />
        </View>
      )}
      <View className={`grow justify-center gap-2 wide:grow-0 ${isShort ? 'py-5' : 'py-10'}`}>
        <Entrance offset={48} durationMs={durations.entrance} style={{ alignItems: 'center' }}>
          <LogoIcon size={isShort ? 76 : 116} />
        </Entrance>
        <Text
          variant="sectionLabel"
          color="accent"
          className={`text-center ${isShort ? 'mt-2' : 'mt-5'}`}
        >
          {t('overline')}
        </Text>
        <Text
          role="heading"
          aria-level={1}
          variant={isShort || hasLargeText ? 'title' : 'display'}
          color="primary"
          className="text-center"
        >
          {t('title', { number: reign.number })}
        </Text>
        <Text color="mutedForeground" className={`text-center ${isShort ? 'mb-2' : 'mb-5'}`}>
          {dayCount === 0
            ? t('summaryWithinDay', { songs })
            : t('summary', { songs, days: t('common:dayCount', { count: dayCount }) })}
        </Text>
        <ReignStats reignNumber={reign.number} fraction={countUp.fraction} />
      </View>
      {isWide ? (
        buttons
      ) : (
        <SnackbarInset bottomMargin={insets.bottom + sizes.screenBottom}>{buttons}</SnackbarInset>
      )}
    </Screen>
  );
}
