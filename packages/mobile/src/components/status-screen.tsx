import { Screen, StatusView } from '@regnal/ui';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

/** A `StatusView` that fills the window, for states outside the navigator. */
export function StatusScreen(props: ComponentProps<typeof StatusView>) {
  return (
    <View role="main" className="flex-1">
      <Screen>
        <StatusView headingLevel={1} {...props} />
      </Screen>
    </View>
  );
}
