import { colors, GeneratedArtwork } from '@regnal/ui';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const GAP = 10;

function createIndexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Tilted rows of drawn covers. They fade out downwards, or to the right in a wide window. */
export function ArtworkGrid({ isWide }: { isWide: boolean }) {
  const { width, height } = useWindowDimensions();
  const tileSize = isWide ? 180 : 118;
  const columnCount = Math.ceil((isWide ? width * 0.6 : width) / tileSize) + 2;
  const rowCount = Math.ceil((isWide ? height : height * 0.6) / tileSize) + (isWide ? 2 : 1);

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center overflow-hidden">
      <View style={{ gap: GAP, transform: [{ rotate: '-12deg' }] }}>
        {createIndexes(rowCount).map((rowIndex) => (
          <View key={rowIndex} className="flex-row" style={{ gap: GAP }}>
            {createIndexes(columnCount).map((columnIndex) => (
              <View
                key={columnIndex}
                className="overflow-hidden rounded-md"
                style={{ width: tileSize, height: tileSize }}
              >
                <GeneratedArtwork index={rowIndex * 10 + columnIndex * 2 + 1} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[colors.shadow, colors.transparent, colors.scrim, colors.background]}
        locations={[0, 0.25, 0.72, 1]}
        start={{ x: 0, y: 0 }}
        end={isWide ? { x: 1, y: 0 } : { x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
