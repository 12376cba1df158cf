import type { ShareCard } from '@regnal/core/stats';
import { sizes } from '@regnal/ui';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_ASPECT_RATIO } from './card-capture';
import { ShareCardView } from './share-card-view';

const MIN_HEIGHT = 220;

interface CardPreviewProps {
  card: ShareCard;
  /** Drawn over the card. */
  children: ReactNode;
}

/** Shrinks the card to the free space, so that the controls beside it stay in view. */
export function CardPreview({ card, children }: CardPreviewProps) {
  const maxWidth = Math.min(useWindowDimensions().width, sizes.form) - 2 * sizes.gutter;
  const [width, setWidth] = useState(maxWidth);

  return (
    <View
      className="grow items-center"
      style={{ minHeight: MIN_HEIGHT, maxHeight: maxWidth / CARD_ASPECT_RATIO }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers measures 0 in a browser.
        if (layout.width > 0) setWidth(Math.min(layout.width, layout.height * CARD_ASPECT_RATIO));
      }}
    >
      <View className="absolute overflow-hidden rounded-card">
        <ShareCardView card={card} width={width} />
        <View className="pointer-events-none absolute inset-0 rounded-card border border-accent-border" />
        {children}
      </View>
    </View>
  );
}
