import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getArtworkIndex } from '../artwork-palette';
import { type ArtworkReference, useArtworkSource } from '../hooks/use-artwork-source';
import { durations, radii } from '../tokens';
import { GeneratedArtwork } from './generated-artwork';
import { Icon } from './icon';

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
