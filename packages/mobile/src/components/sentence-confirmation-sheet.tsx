import type { SongDetails } from '@regnal/core';
import { Button, Sheet, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTrackedAction } from '../hooks/use-action';
import { useClient } from '../hooks/use-client';
import { formatTitle } from '../i18n/format';
import {
  closeSentenceConfirmation,
  useSentenceConfirmationStore,
} from '../stores/sentence-confirmation-store';
import { showSnackbar } from '../stores/snackbar-store';
import { ActionError } from './action-error';
import { SongHeader } from './song-header';

export function SentenceConfirmationSheet() {
  const song = useSentenceConfirmationStore((state) => state.song);
  return song && <SongConfirmation song={song} />;
}

function SongConfirmation({ song }: { song: SongDetails }) {
  const { t } = useTranslation('player');
  const { sentences } = useClient();
  const isPardoned = useStore(sentences.store, (state) => state.pardons.has(song.libraryId));
  const { runAction, isRunning, errorCode } = useTrackedAction();

  async function createSentence() {
    const isFirstSentence = sentences.store.getState().sentences.length === 0;
    await sentences.createSentence(song);
    closeSentenceConfirmation();
    if (isFirstSentence) showSnackbar(t('confirmation.firstCreated'));
    else showSnackbar(t('confirmation.created', { title: formatTitle(song) }), { maxLineCount: 1 });
  }

  return (
    <Sheet title={t('confirmation.title')} onClose={closeSentenceConfirmation}>
      <SongHeader song={song} />
      <Text color="mutedForeground">{t('confirmation.message')}</Text>
      {isPardoned && <Text color="accent">{t('confirmation.removesPardon')}</Text>}
      <ActionError errorCode={errorCode} />
      <View className="mt-1 gap-2.5">
        <Button
          variant="danger"
          label={t('createSentence')}
          isLoading={isRunning}
          onPress={() => runAction(createSentence)}
        />
        <Button
          variant="secondary"
          label={t('confirmation.cancel')}
          onPress={closeSentenceConfirmation}
        />
      </View>
    </Sheet>
  );
}
