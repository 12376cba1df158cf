import { Icon, LogoIcon, MAX_BAR_FONT_SCALE, Pressable, Text, useIsWide } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useHomeState } from '../../hooks/use-home-state';
import { PlayerBar } from './player-bar';
import { SongProgressLine } from './song-progress-line';
import { SongSummary } from './song-summary';
import { PlayPauseButton, SkipButton } from './transport-buttons';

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

  const Player = isWide ? PlayerBar : CompactPlayer;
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
      <View className="flex-row items-center gap-2 py-2 pl-gutter pr-3">
        <SongSummary artworkSize={42} onPress={onOpen} />
        <PlayPauseButton iconSize={22} />
        <SkipButton iconSize={22} />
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
