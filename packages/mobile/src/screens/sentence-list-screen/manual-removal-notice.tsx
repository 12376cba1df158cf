import { PLAYLIST_NAMES } from '@regnal/core';
import {
  Button,
  ErrorText,
  NoticeBanner,
  NumberedSteps,
  Sheet,
  SongRow,
  Spinner,
  Text,
} from '@regnal/ui';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAsyncValue } from '../../hooks/use-async-value';
import { useClient } from '../../hooks/use-client';
import { getErrorText } from '../../i18n/error-text';
import { formatTitle } from '../../i18n/format';

export function ManualRemovalNotice() {
  const { t } = useTranslation('sentenceList', { keyPrefix: 'manualRemoval' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const libraryIds = useStore(
    useClient().playlistStore,
    useShallow(({ writeStatuses }) =>
      [...writeStatuses.keys()].filter((id) => writeStatuses.get(id) === 'manualRemoval'),
    ),
  );

  if (libraryIds.length === 0) return null;

  return (
    <>
      <NoticeBanner
        icon="list"
        tone="accent"
        className="mb-2"
        message={t('notice', { count: libraryIds.length })}
        action={{ label: t('open'), onPress: () => setIsSheetVisible(true) }}
      />
      {isSheetVisible && (
        <ManualRemovalSheet libraryIds={libraryIds} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

function ManualRemovalSheet({ libraryIds, onClose }: { libraryIds: string[]; onClose(): void }) {
  const { t } = useTranslation(['sentenceList', 'common']);
  const client = useClient();
  const sentences = useStore(client.sentences.store, (state) => state.sentences);
  const loadSongs = useCallback(() => client.library.getSongs(libraryIds), [client, libraryIds]);
  const { result } = useAsyncValue(loadSongs);

  function getPlaylistName(libraryId: string): string {
    const sentence = sentences.find((candidate) => candidate.libraryId === libraryId);
    const isInBanishedPlaylist = sentence?.state === 'spared' && !sentence.isPlaylistUpdated;
    return isInBanishedPlaylist ? PLAYLIST_NAMES.banished : PLAYLIST_NAMES.pardoned;
  }

  return (
    <Sheet title={t('manualRemoval.title')} onClose={onClose}>
      <Text color="mutedForeground">{t('manualRemoval.message')}</Text>
      <NumberedSteps
        steps={[
          t('manualRemoval.steps.openPlaylists'),
          t('manualRemoval.steps.openPlaylist'),
          t('manualRemoval.steps.remove'),
        ]}
      />
      {result.status === 'loading' && <Spinner label={t('common:loading')} />}
      {result.status === 'failed' && <ErrorText>{getErrorText(result.errorCode)}</ErrorText>}
      {result.status === 'loaded' && (
        <View>
          {result.value.map((song) => (
            <SongRow
              key={song.libraryId}
              title={formatTitle(song)}
              subtitle={t('manualRemoval.playlist', { name: getPlaylistName(song.libraryId) })}
              artwork={{ url: song.artworkUrl, seed: song.libraryId }}
            />
          ))}
        </View>
      )}
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
    </Sheet>
  );
}
