import type { RefObject } from 'react';
import { PixelRatio, Platform, type ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const PIXEL_WIDTH = 1080;
const PIXEL_HEIGHT = 1350;

export const CARD_ASPECT_RATIO = PIXEL_WIDTH / PIXEL_HEIGHT;

/**
 * Returns the width in points at which a card covers at least 1080 pixels. It is a multiple of 4, so
 * that the height is whole too: a fractional edge would leave a light line in the image.
 */
export function getCaptureWidth(): number {
  return 4 * Math.ceil(PIXEL_WIDTH / PixelRatio.get() / 4);
}

/** Renders the view of `cardRef` to a 1080 × 1350 PNG, and returns its URI. */
export function captureCard(cardRef: RefObject<ViewInstance | null>): Promise<string> {
  // react-native-view-shot reads `width` and `height` as points on iOS, and as pixels elsewhere.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(cardRef, {
    format: 'png',
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    width: PIXEL_WIDTH / pixelsPerUnit,
    height: PIXEL_HEIGHT / pixelsPerUnit,
  });
}
