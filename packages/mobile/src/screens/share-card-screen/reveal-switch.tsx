import { Card, Switch, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface RevealSwitchProps {
  isRedacted: boolean;
  onChange(isRedacted: boolean): void;
}

export function RevealSwitch({ isRedacted, onChange }: RevealSwitchProps) {
  const { t } = useTranslation('shareCard', { keyPrefix: 'reveal' });

  return (
    <Card className="flex-row items-center gap-3 px-4 py-3.5">
      <View className="flex-1">
        <Text variant="bodyMedium">{t('label')}</Text>
        <Text variant="caption" color="mutedForeground">
          {t(isRedacted ? 'off' : 'on')}
        </Text>
      </View>
      <Switch label={t('label')} value={!isRedacted} onChange={(isOn) => onChange(!isOn)} />
    </Card>
  );
}
