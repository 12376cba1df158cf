import { View } from 'react-native';

import { type ColorName, colors } from '../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it where adjacent text gives the same value. */
  label?: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
  trackColor = 'track',
  height = 4,
}: ProgressBarProps) {
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;

  return (
    <View
      role="progressbar"
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full"
      style={{ height, backgroundColor: colors[trackColor] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
