import { Pressable, Text } from '@regnal/ui';
import { View } from 'react-native';

export function TrackText({ title, details }: { title: string; details: string[] }) {
  return (
    <View className="shrink grow">
      <Text variant="bodyMedium" numberOfLines={2} className="text-left">
        {title}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="mutedForeground" numberOfLines={2}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

interface TrackOptionProps {
  title: string;
  details: string[];
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
}

export function TrackOption({
  title,
  details,
  isSelected,
  isDisabled = false,
  onSelect,
}: TrackOptionProps) {
  return (
    <Pressable
      role="radio"
      label={[title, ...details].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      className={`flex-row items-center gap-3 rounded-md border bg-overlay px-3.5 py-2.5 ${isSelected ? 'border-accent' : 'border-selected'} ${isDisabled ? 'opacity-60' : ''}`}
      onPress={onSelect}
      // React Native Web presses only a button on Space.
      onKeyDown={({ nativeEvent }) => nativeEvent.key === ' ' && !isDisabled && onSelect()}
    >
      <View
        className={`size-5 rounded-full ${isSelected ? 'border-[6px] border-accent' : 'border border-muted-foreground'}`}
      />
      <TrackText title={title} details={details} />
    </Pressable>
  );
}
