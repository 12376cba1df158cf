import {
  colors,
  durations,
  getArtworkIndex,
  getArtworkPalette,
  useArtworkSource,
} from '@regnal/ui';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useCurrentSong } from '../../hooks/use-current-song';

const SOURCE_SIZE = 48;

/** The current artwork, blurred and darkened enough for muted text to keep its contrast. */
export function ArtworkBackdrop() {
  const { artwork } = useCurrentSong();
  const { uri, handleError } = useArtworkSource(artwork, SOURCE_SIZE);
  const [start, end] = getArtworkPalette(getArtworkIndex(artwork.seed));

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {uri ? (
        <Image
          source={uri}
          onError={handleError}
          accessibilityLabel=""
          blurRadius={80}
          transition={durations.crossFade}
          style={styles.image}
        />
      ) : (
        <LinearGradient colors={[start, end]} style={styles.image} />
      )}
      <LinearGradient
        colors={[colors.scrim, colors.deepScrim, colors.background]}
        locations={[0, 0.35, 0.7]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The image overflows its parent, because a browser's blur fades out at the edges.
  image: { position: 'absolute', top: -160, left: -160, right: -160, bottom: '20%' },
});
