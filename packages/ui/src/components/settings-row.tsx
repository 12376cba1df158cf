import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function SettingsRow({
  icon,
  label,
  value,
  isDestructive = false,
  isLoading = false,
  onPress,
}: SettingsRowProps) {
  const color = isDestructive ? 'danger' : 'foreground';

  return (
    <Pressable
      label={value ? `${label}, ${value}` : label}
      disabled={isLoading}
      aria-busy={isLoading}
      className="min-h-button flex-row items-center gap-3 rounded-card px-4 py-2 web:-outline-offset-2"
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color={color} className="shrink">
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color="mutedForeground" isTabular>
            {value}
          </Text>
        )}
      </View>
      {isLoading ? <Spinner /> : <Icon name="chevron-right" size={18} color="mutedForeground" />}
    </Pressable>
  );
}
