import { Button, Icon, Sheet, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TOPICS = [
  { name: 'reign', icon: 'shuffle', color: 'accent' },
  { name: 'pardon', icon: 'heart', color: 'accent' },
  { name: 'sentence', icon: 'x', color: 'danger' },
  { name: 'warrant', icon: 'send', color: 'foreground' },
] as const;

export function HelpSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('nowPlaying');

  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      {TOPICS.map(({ name, icon, color }) => (
        <View key={name} className="flex-row gap-3.5">
          <View className="size-10 items-center justify-center rounded-full bg-divider">
            <Icon name={icon} size={18} color={color} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="bodyStrong">{t(`help.${name}.title`)}</Text>
            <Text variant="small" color="mutedForeground">
              {t(`help.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
      <Button label={t('help.dismiss')} className="mt-2" onPress={onClose} />
    </Sheet>
  );
}
