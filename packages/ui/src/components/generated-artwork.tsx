import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getArtworkPalette } from '../artwork-palette';

const MOTIF_COUNT = 3;
const RING_RADII = [10, 20, 30, 40];

/** Draws one of 21 covers, chosen by `index`. It fills its parent. */
export function GeneratedArtwork({ index }: { index: number }) {
  const gradientId = useId();
  const [start, end, highlight, middle, front] = getArtworkPalette(index);
  const motifIndex = index % MOTIF_COUNT;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0.7" y1="0" x2="0.4" y2="0.85">
          <Stop offset="0" stopColor={start} />
          <Stop offset="1" stopColor={end} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      {motifIndex === 0 && (
        <>
          <Circle cx={50} cy={50} r={21} fill={highlight} />
          <Path d="M0 62C18 50 34 57 50 64S84 68 100 57V100H0Z" fill={middle} />
          <Path d="M0 78C22 66 42 71 60 80S90 86 100 74V100H0Z" fill={front} />
        </>
      )}
      {motifIndex === 1 &&
        RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={60}
            cy={44}
            r={radius}
            fill="none"
            stroke={highlight}
            strokeOpacity={0.6}
            strokeWidth={1.6}
          />
        ))}
      {motifIndex === 2 && (
        <>
          <Circle cx={73} cy={29} r={11} fill={highlight} />
          <Path d="M40 100 72 54 104 100Z" fill={middle} />
          <Path d="M-4 100 40 28 84 100Z" fill={front} />
        </>
      )}
    </Svg>
  );
}
