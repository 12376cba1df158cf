import { IconButton } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSong } from '../../hooks/use-current-song';
import { useSongActions } from '../../hooks/use-song-actions';
import { PardonButton } from '../pardon-button';
import { SeekBar } from './seek-bar';
import { SongSummary } from './song-summary';
import { PlayPauseButton, RestartButton, SkipButton } from './transport-buttons';

/** The mini player of a wide window, with every control. */
export function PlayerBar({ onOpen }: { onOpen(): void }) {
  const { t } = useTranslation('player');
  const { song } = useCurrentSong();
  const { requestSentence } = useSongActions();

  return (
    <View className="flex-row items-center gap-4 border-t border-divider bg-navigation-bar px-gutter">
      <View className="flex-[3] flex-row">
        <SongSummary artworkSize={52} onPress={onOpen} />
      </View>
      <View className="flex-[4] pt-2.5">
        <View className="-mb-2 flex-row items-center justify-center gap-2">
          <RestartButton iconSize={18} />
          <PlayPauseButton variant="primary" iconSize={18} />
          <SkipButton iconSize={18} />
        </View>
        <SeekBar isInline />
      </View>
      <View className="flex-[3] flex-row justify-end">
        {song && (
          <>
            <PardonButton song={song} variant="row" />
            <IconButton
              icon="x"
              color="danger"
              label={t('createSentence')}
              onPress={() => requestSentence(song)}
            />
          </>
        )}
      </View>
    </View>
  );
}
