import { Screen, sizes, SongRow, Text } from '@regnal/ui';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/back-header';
import { SongListStatus } from '../../components/song-list-status';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useClient } from '../../hooks/use-client';
import { formatArtist, formatTitle } from '../../i18n/format';

export function UnplayableSongsScreen() {
  const { t } = useTranslation('unplayableSongs');
  const { library } = useClient();
  const loadSongs = useCallback(() => library.listUnplayableSongs(), [library]);
  const { result, reload } = useAsyncValue(loadSongs);
  const songs = result.status === 'loaded' ? result.value : [];
  const hasSongs = songs.length > 0;

  return (
    <Screen header={<BackHeader title={t('title')} />} isScrollable={!hasSongs}>
      {hasSongs ? (
        <FlashList
          data={songs}
          keyExtractor={(song) => song.libraryId}
          contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
          ListHeaderComponent={
            <Text color="mutedForeground" className="pb-2">
              {t('explanation', { count: songs.length })}
            </Text>
          }
          renderItem={({ item: song }) => (
            <SongRow
              title={formatTitle(song)}
              subtitle={formatArtist(song)}
              artwork={{ url: song.artworkUrl, seed: song.libraryId }}
            />
          )}
        />
      ) : (
        <SongListStatus
          result={result}
          empty={{ icon: 'check', title: t('empty.title'), message: t('empty.message') }}
          onRetry={reload}
        />
      )}
    </Screen>
  );
}
