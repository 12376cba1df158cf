import { useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { LongPressArtwork } from './long-press-artwork';

/** Lets the image load at about its final resolution before the first layout. */
const ESTIMATED_SIZE = 340;

/** Centers the largest square artwork that fits in the area that `style` lays out. */
export function FittedArtwork({ style }: { style: ViewStyle }) {
  const [size, setSize] = useState<number | null>(null);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser, the screen measures 0 while another tab is selected.
        if (layout.width > 0) setSize(Math.floor(Math.min(layout.width, layout.height)));
      }}
    >
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ opacity: size === null ? 0 : 1 }}
      >
        <LongPressArtwork size={size ?? ESTIMATED_SIZE} />
      </View>
    </View>
  );
}
