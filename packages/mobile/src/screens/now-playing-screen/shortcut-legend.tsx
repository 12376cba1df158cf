import { Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ShortcutLegend() {
  const { t } = useTranslation(['nowPlaying', 'player']);
  const shortcuts = [
    { keyName: t('shortcuts.space'), action: t('player:play') },
    { keyName: '→', action: t('player:skip') },
    { keyName: 'L', action: t('player:createPardon') },
    { keyName: 'B', action: t('player:createSentence') },
  ];

  return (
    <View
      role="list"
      aria-label={t('shortcuts.label')}
      className="flex-row flex-wrap justify-center gap-x-6 pb-1.5"
    >
      {shortcuts.map(({ keyName, action }) => (
        <View key={keyName} role="listitem" className="flex-row items-center gap-2">
          <View className="rounded-sm border border-track px-2 py-0.5">
            <Text variant="caption">{keyName}</Text>
          </View>
          <Text variant="caption" color="mutedForeground">
            {action}
          </Text>
        </View>
      ))}
    </View>
  );
}
