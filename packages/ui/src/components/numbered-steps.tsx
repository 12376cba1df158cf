import { View } from 'react-native';

import { Text } from './text';

export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" className="gap-3">
      {steps.map((step, index) => (
        <View key={step} role="listitem" className="flex-row items-start gap-3">
          <View className="size-7 items-center justify-center rounded-full bg-divider">
            <Text variant="smallStrong" color="accent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
    </View>
  );
}
