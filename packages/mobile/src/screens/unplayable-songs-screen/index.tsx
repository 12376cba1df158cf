import { Screen, sizes, SongRow, Text } from '@regnal/ui';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/back-header';
import { SongListStatus } from '../../components/song-list-status';
import { useUnplayableSongs } from '../../hooks/use-unplayable-songs';
import { formatArtist, formatTitle } from '../../i18n/format';

export function UnplayableSongsScreen() {
  const { t } = useTranslation('unplayableSongs');
  const { songs, result, reload } = useUnplayableSongs();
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
