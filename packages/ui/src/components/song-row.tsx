import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { sizes } from '../tokens';
import { Artwork } from './artwork';
import { Text } from './text';

interface SongRowProps {
  title: string;
  subtitle: string;
  /** Omit it for a row without artwork. */
  artwork?: { url: string | null | undefined; seed: string };
  trailing?: ReactNode;
  className?: string;
}

export function SongRow({ title, subtitle, artwork, trailing, className = '' }: SongRowProps) {
  const lineCount = useHasLargeText() ? 2 : 1;

  return (
    <View className={`min-h-row flex-row items-center gap-3 py-2.5 ${className}`}>
      {artwork && <Artwork {...artwork} size={sizes.rowArtwork} />}
      <View className="flex-1">
        <Text variant="bodyMedium" numberOfLines={lineCount} className="text-left">
          {title}
        </Text>
        <Text
          variant="caption"
          color="mutedForeground"
          numberOfLines={lineCount}
          className="text-left"
        >
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
