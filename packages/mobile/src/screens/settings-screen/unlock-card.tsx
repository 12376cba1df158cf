import { colors, LogoIcon, Text } from '@regnal/ui';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PurchaseControls } from '../../components/purchase-controls';
import { useClient, useIsUnlocked } from '../../hooks/use-client';

export function UnlockCard() {
  const { t } = useTranslation(['settings', 'unlock']);
  const isUnlocked = useIsUnlocked();
  const hasPurchaseButtons = useClient().purchases !== null && !isUnlocked;

  return (
    <View
      className={`gap-2 overflow-hidden rounded-card border border-accent-border p-4 ${hasPurchaseButtons ? 'pb-1' : ''}`}
    >
      <LinearGradient
        colors={[colors.accentSurface, colors.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-2.5">
        <LogoIcon />
        <Text role="heading" aria-level={2} variant="subheading" color="primary" className="flex-1">
          {isUnlocked ? t('unlocked.title') : t('unlock:title')}
        </Text>
      </View>
      <Text variant="small">{isUnlocked ? t('unlocked.message') : t('unlock:summary')}</Text>
      {!isUnlocked && (
        <View className="mt-2">
          <PurchaseControls />
        </View>
      )}
    </View>
  );
}
