import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { durations, radii } from '../tokens';
import { GeneratedArtwork } from './generated-artwork';

/** Few distinct sizes keep the image cache effective while a window resizes. */
const IMAGE_SIZES = [160, 320, 640];
const MAX_IMAGE_SIZE = 1200;

/** Fills the `{w}` and `{h}` placeholders of `urlTemplate` for a square of `size` points. */
export function getArtworkUrl(urlTemplate: string, size: number): string {
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  const imageSize = IMAGE_SIZES.find((candidate) => candidate >= pixelSize) ?? MAX_IMAGE_SIZE;
  return urlTemplate.replace(/\{[wh]\}/g, String(imageSize));
}

export function getArtworkIndex(seed: string): number {
  return [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 0);
}

interface ArtworkProps {
  /** A URL template with `{w}` and `{h}` placeholders. */
  url: string | null | undefined;
  /** Selects the drawn cover that replaces a missing or failed image, usually the library ID. */
  seed: string;
  size: number;
  radius?: number;
  /** Fades from the previous image. A list row instead clears it, because rows are recycled. */
  isCrossFading?: boolean;
}

export function Artwork({
  url,
  seed,
  size,
  radius = radii.sm,
  isCrossFading = false,
}: ArtworkProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View
      aria-hidden
      className="overflow-hidden bg-overlay"
      style={{ width: size, height: size, borderRadius: radius }}
    >
      {url && url !== failedUrl ? (
        <Image
          source={getArtworkUrl(url, size)}
          accessibilityLabel=""
          recyclingKey={isCrossFading ? undefined : seed}
          transition={durations.fade}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <GeneratedArtwork index={getArtworkIndex(seed)} />
      )}
    </View>
  );
}
