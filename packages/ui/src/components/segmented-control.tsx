import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../tokens';
import { Pressable } from './pressable';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-md border border-divider bg-card px-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            isFlexible
            className="min-h-touch-target grow rounded-md py-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-[9px] p-1 ${isSelected ? 'bg-selected' : ''}`}
            >
              <Text
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'primary' : 'mutedForeground'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
