import { Screen, sizes, Text } from '@regnal/ui';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/back-header';
import { SongListStatus } from '../../components/song-list-status';
import { RecentSongRow } from './recent-song-row';
import { useRecentlyPlayedScreen } from './use-recently-played-screen';

export function RecentlyPlayedScreen() {
  const { t } = useTranslation('recentlyPlayed');
  const { result, reload, songs, missingCount } = useRecentlyPlayedScreen();
  const hasPlayedSongs = songs.length + missingCount > 0;

  return (
    <Screen header={<BackHeader title={t('title')} />} isScrollable={!hasPlayedSongs}>
      {hasPlayedSongs ? (
        <FlashList
          data={songs}
          keyExtractor={(song) => song.libraryId}
          renderItem={({ item: song }) => <RecentSongRow song={song} />}
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: sizes.row }}
          contentContainerStyle={{
            paddingHorizontal: sizes.gutter,
            paddingBottom: sizes.screenBottom,
          }}
          ListHeaderComponent={
            <Text variant="small" color="mutedForeground" className="pb-2">
              {t('explanation')}
            </Text>
          }
          ListFooterComponent={
            missingCount > 0 ? (
              <Text variant="small" color="mutedForeground" className="pt-3">
                {t('missingDetails', { count: missingCount })}
              </Text>
            ) : null
          }
        />
      ) : (
        <SongListStatus
          result={result}
          empty={{ icon: 'clock', title: t('empty.title'), message: t('empty.message') }}
          onRetry={reload}
        />
      )}
    </Screen>
  );
}
