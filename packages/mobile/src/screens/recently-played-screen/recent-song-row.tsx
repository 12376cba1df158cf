import type { SongDetails } from '@regnal/core';
import { IconButton, SongRow, Text, useHasLargeText } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FailedChangeNotice } from '../../components/failed-change-notice';
import { PardonButton } from '../../components/pardon-button';
import { useClient } from '../../hooks/use-client';
import { useSongActions } from '../../hooks/use-song-actions';
import { formatArtist, formatTitle } from '../../i18n/format';

export function RecentSongRow({ song }: { song: SongDetails }) {
  const { t } = useTranslation('recentlyPlayed');
  const { store } = useClient().sentences;
  const { libraryId } = song;
  const isBanished = useStore(store, (state) => state.banishedLibraryIds.has(libraryId));
  const failedChange = useStore(store, (state) =>
    state.failedChanges.find(
      (change) => change.type !== 'submitWarrant' && change.libraryIds.includes(libraryId),
    ),
  );
  const hasLargeText = useHasLargeText();
  const { requestSentence } = useSongActions();

  return (
    <View>
      <SongRow
        title={formatTitle(song)}
        subtitle={formatArtist(song)}
        artwork={hasLargeText ? undefined : { url: song.artworkUrl, seed: libraryId }}
        trailing={
          isBanished ? (
            <Text variant="caption" color="danger">
              {t('banished')}
            </Text>
          ) : (
            <View className="-mr-3 flex-row">
              <PardonButton song={song} variant="row" />
              <IconButton
                icon="x"
                color="danger"
                label={t('createSentence', { title: formatTitle(song) })}
                onPress={() => requestSentence(song)}
              />
            </View>
          )
        }
      />
      {failedChange && <FailedChangeNotice change={failedChange} />}
    </View>
  );
}
