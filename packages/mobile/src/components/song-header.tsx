import type { SongDetails } from '@regnal/core';
import { Artwork, Text } from '@regnal/ui';
import { View } from 'react-native';

import { formatArtistAndAlbum, formatTitle } from '../i18n/format';

/** Identifies a song at the top of a sheet. The album tells a live track from its studio version. */
export function SongHeader({ song }: { song: SongDetails }) {
  return (
    <View className="flex-row items-center gap-3">
      <Artwork url={song.artworkUrl} seed={song.libraryId} size={56} />
      <View accessible className="flex-1">
        <Text variant="bodyStrong" numberOfLines={3} className="text-left">
          {formatTitle(song)}
        </Text>
        <Text variant="small" color="mutedForeground" numberOfLines={2} className="text-left">
          {formatArtistAndAlbum(song)}
        </Text>
      </View>
    </View>
  );
}
