import { View } from 'react-native';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { Text } from './text';

interface StatGridProps {
  stats: readonly { label: string; value: string }[];
  /** With large text, there is one column. */
  maxColumnCount?: number;
  /** `glass` is centered and translucent, for use over a gradient. */
  variant?: 'card' | 'glass';
}

export function StatGrid({ stats, maxColumnCount = 2, variant = 'card' }: StatGridProps) {
  const columnCount = useHasLargeText() ? 1 : maxColumnCount;
  const isGlass = variant === 'glass';

  return (
    <View
      className={`flex-row flex-wrap overflow-hidden rounded-card border border-glass ${isGlass ? 'bg-primary/5' : 'bg-card'}`}
    >
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`border-glass py-3.5 ${isGlass ? 'items-center px-1' : 'px-4'}`}
          style={{
            width: `${Math.floor(10_000 / columnCount) / 100}%`,
            borderLeftWidth: index % columnCount === 0 ? 0 : 1,
            borderTopWidth: index < columnCount ? 0 : 1,
          }}
        >
          <Text variant="caption" color="mutedForeground">
            {label}
          </Text>
          <Text variant="stat" color="primary" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
