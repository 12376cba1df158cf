import {
  Icon,
  IconButton,
  LogoIcon,
  MAX_BAR_FONT_SCALE,
  Pressable,
  Text,
  useIsWide,
} from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useCurrentSong } from '../../hooks/use-current-song';
import { useHomeState } from '../../hooks/use-home-state';
import { useSongActions } from '../../hooks/use-song-actions';
import { PardonButton } from '../pardon-button';
import { SeekBar } from './seek-bar';
import { SongProgressLine } from './song-progress-line';
import { SongSummary } from './song-summary';
import { PlayPauseButton, RestartButton, SkipButton } from './transport-buttons';

interface MiniPlayerProps {
  /** Opens the Playing tab. */
  onOpen(): void;
}

/** The player on every screen but Now Playing. In a wide window it is a full player bar. */
export function MiniPlayer({ onOpen }: MiniPlayerProps) {
  const { t } = useTranslation('navigation');
  const homeState = useHomeState();
  const isWide = useIsWide();
  if (homeState !== 'player' && homeState !== 'reignComplete') return null;

  const Player = isWide ? WidePlayer : CompactPlayer;
  const Content = homeState === 'player' ? Player : ReignCompleteLink;

  return (
    <View role="region" aria-label={t('player')}>
      <Content onOpen={onOpen} />
    </View>
  );
}

function CompactPlayer({ onOpen }: MiniPlayerProps) {
  return (
    <View className="bg-overlay">
      <SongProgressLine />
      <View className="flex-row items-center gap-2 py-2 pl-5 pr-3">
        <SongSummary artworkSize={42} onPress={onOpen} />
        <PlayPauseButton iconSize={22} />
        <SkipButton iconSize={22} />
      </View>
    </View>
  );
}

function WidePlayer({ onOpen }: MiniPlayerProps) {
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

function ReignCompleteLink({ onOpen }: MiniPlayerProps) {
  const { t } = useTranslation('navigation');
  const number = useStore(useClient().reign.store, (state) => state.current?.number ?? 1);
  const label = t('reignComplete', { number });

  return (
    <Pressable
      label={label}
      className="min-h-14 flex-row items-center gap-3 bg-accent-surface px-gutter web:-outline-offset-2"
      onPress={onOpen}
    >
      <LogoIcon />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" color="accent" />
    </Pressable>
  );
}
