import {
  Card,
  type ColorName,
  Icon,
  type IconName,
  Pressable,
  Text,
  useHasLargeText,
} from '@regnal/ui';
import { View } from 'react-native';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  action: { text: string; label: string; color: ColorName; onPress(): void };
}

export function ActionCard({ icon, title, subtitle, action }: ActionCardProps) {
  const hasLargeText = useHasLargeText();

  return (
    <Card className={`px-4 py-3 ${hasLargeText ? 'items-end' : 'flex-row items-center gap-3'}`}>
      <View className={`flex-row items-center gap-3 ${hasLargeText ? 'self-stretch' : 'flex-1'}`}>
        <View className="size-10 items-center justify-center rounded-md bg-divider">
          <Icon name={icon} />
        </View>
        <View accessible className="flex-1">
          <Text variant="bodyMedium" numberOfLines={2} className="text-left">
            {title}
          </Text>
          <Text variant="caption" color="mutedForeground" numberOfLines={hasLargeText ? 2 : 1}>
            {subtitle}
          </Text>
        </View>
      </View>
      <Pressable
        label={action.label}
        className="min-h-touch-target justify-center rounded-sm"
        onPress={action.onPress}
      >
        <Text variant="bodyStrong" color={action.color}>
          {action.text}
        </Text>
      </Pressable>
    </Card>
  );
}
