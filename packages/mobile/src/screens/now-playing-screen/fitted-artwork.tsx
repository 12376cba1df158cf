import { useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { LongPressArtwork } from './long-press-artwork';

/** Centers the largest square artwork that fits in the area that `style` lays out. */
export function FittedArtwork({ style }: { style: ViewStyle }) {
  const [size, setSize] = useState(0);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden browser tab screen measures 0.
        if (layout.width > 0) setSize(Math.floor(Math.min(layout.width, layout.height)));
      }}
    >
      <View className="absolute inset-0 items-center justify-center">
        <LongPressArtwork size={size} />
      </View>
    </View>
  );
}
