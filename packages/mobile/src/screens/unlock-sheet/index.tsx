import { Button, Icon, type IconName, LogoIcon, RaysBackdrop, Sheet, Text } from '@regnal/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PurchaseControls } from '../../components/purchase-controls';
import { useIsUnlocked } from '../../hooks/use-client';
import { showSnackbar } from '../../stores/snackbar-store';
import { closeUnlockSheet, completeUnlockRequest, useUnlockStore } from '../../stores/unlock-store';

const BENEFITS = [
  { key: 'sentences', icon: 'x-circle' },
  { key: 'pardons', icon: 'heart' },
  { key: 'reigns', icon: 'shuffle' },
  { key: 'shareCards', icon: 'share' },
] as const satisfies { key: string; icon: IconName }[];

export function UnlockSheet() {
  const { t } = useTranslation('unlock');
  const request = useUnlockStore((state) => state.request);
  const isUnlocked = useIsUnlocked();

  // The account decides, so that a late approval or another device's purchase also continues.
  useEffect(() => {
    if (request && isUnlocked) {
      showSnackbar(t('unlocked'));
      completeUnlockRequest();
    }
  }, [request, isUnlocked, t]);

  if (!request) return null;

  return (
    <Sheet
      title={t('title')}
      icon={<LogoIcon size={32} />}
      backdrop={<RaysBackdrop centerY={-40} diameter={560} />}
      onClose={closeUnlockSheet}
    >
      <Text>{t(`reasons.${request.feature}`)}</Text>
      <View role="list" className="gap-3">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} role="listitem" className="flex-row items-center gap-3">
            <View className="size-8 items-center justify-center rounded-full bg-glass">
              <Icon name={icon} size={16} color="accent" />
            </View>
            <Text className="flex-1">{t(`benefits.${key}`)}</Text>
          </View>
        ))}
      </View>
      <View className="gap-2.5">
        <Text variant="caption" color="mutedForeground" className="text-center">
          {t('terms')}
        </Text>
        <PurchaseControls />
        <Button variant="secondary" label={t('dismiss')} onPress={closeUnlockSheet} />
      </View>
    </Sheet>
  );
}
