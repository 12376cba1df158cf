import { useNavigation } from '@react-navigation/native';
import { Button, IconButton, sizes, Text, useIsShort } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PardonButton } from '../../components/pardon-button';
import { SeekBar } from '../../components/player/seek-bar';
import {
  PlayPauseButton,
  RestartButton,
  SkipButton,
} from '../../components/player/transport-buttons';
import { useClient } from '../../hooks/use-client';
import { useCurrentSong } from '../../hooks/use-current-song';
import { useSongActions } from '../../hooks/use-song-actions';

export function PlayerControls({ onOpenHelp }: { onOpenHelp(): void }) {
  const { t } = useTranslation(['nowPlaying', 'player']);
  const navigation = useNavigation();
  const isShort = useIsShort();
  const { clientType } = useClient();
  const { song, title, artist } = useCurrentSong();
  const { requestSentence } = useSongActions();

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text
            testID="song-title"
            variant="songTitle"
            color="primary"
            numberOfLines={isShort ? 1 : 2}
            className="text-left"
          >
            {title}
          </Text>
          <Text
            testID="song-artist"
            color="mutedForeground"
            numberOfLines={1}
            className="text-left"
          >
            {artist}
          </Text>
        </View>
        {song && <PardonButton song={song} />}
      </View>
      <SeekBar />
      <View className={`-mx-3 flex-row items-center justify-between ${isShort ? '' : 'pt-3'}`}>
        <IconButton
          icon="help-circle"
          color="mutedForeground"
          label={t('help.title')}
          onPress={onOpenHelp}
        />
        <RestartButton size={52} iconSize={26} />
        <PlayPauseButton variant="primary" size={isShort ? 60 : sizes.playButton} iconSize={30} />
        <SkipButton size={52} iconSize={28} />
        <IconButton
          icon="list"
          color="mutedForeground"
          label={t('recentlyPlayed')}
          onPress={() => navigation.navigate('RecentlyPlayed')}
        />
      </View>
      {clientType === 'web' && (
        <View className="pt-4 wide:pt-8">
          <Button
            variant="secondary"
            icon="x"
            iconColor="danger"
            label={t('player:createSentence')}
            isDisabled={!song}
            onPress={() => song && requestSentence(song)}
          />
        </View>
      )}
    </View>
  );
}
