import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { durations, radii } from '../tokens';
import { GeneratedArtwork } from './generated-artwork';
import { Icon } from './icon';
import { type ArtworkReference, useArtworkSource } from './use-artwork-source';

export function getArtworkIndex(seed: string): number {
  return [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 0);
}

interface ArtworkProps extends ArtworkReference {
  size: number;
  radius?: number;
  /** Fades from the previous image. A list row instead clears it, because rows are recycled. */
  isCrossFading?: boolean;
}

export function Artwork({ size, radius = radii.sm, isCrossFading, ...reference }: ArtworkProps) {
  const { uri, handleError } = useArtworkSource(reference, size);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-overlay"
      style={{ width: size, height: size, borderRadius: radius }}
    >
      {uri && isCrossFading && <Icon name="music" size={size / 4} color="selected" />}
      {uri ? (
        <Image
          source={uri}
          accessibilityLabel=""
          recyclingKey={isCrossFading ? undefined : reference.seed}
          transition={durations.fade}
          style={StyleSheet.absoluteFill}
          onError={handleError}
        />
      ) : (
        <GeneratedArtwork index={getArtworkIndex(reference.seed)} />
      )}
    </View>
  );
}
