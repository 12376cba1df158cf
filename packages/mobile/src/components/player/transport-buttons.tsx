import { IconButton, type IconButtonProps } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

type TransportButtonProps = Pick<IconButtonProps, 'variant' | 'size' | 'iconSize'>;

export function PlayPauseButton(props: TransportButtonProps) {
  const { t } = useTranslation('player');
  const status = useStore(useClient().playback.store, (state) => state.status);
  const { togglePlayback } = usePlaybackActions();
  const isPaused = status === 'paused';

  return (
    <IconButton
      icon={isPaused ? 'play-solid' : 'pause-solid'}
      label={t(isPaused ? 'play' : 'pause')}
      aria-busy={status === 'loading'}
      onPress={togglePlayback}
      {...props}
    />
  );
}

export function SkipButton(props: TransportButtonProps) {
  const { t } = useTranslation('player');
  const { skip } = usePlaybackActions();
  return <IconButton icon="skip-solid" label={t('skip')} onPress={skip} {...props} />;
}

export function RestartButton(props: TransportButtonProps) {
  const { t } = useTranslation('player');
  const { seekTo } = usePlaybackActions();
  return <IconButton icon="rotate-ccw" label={t('restart')} onPress={() => seekTo(0)} {...props} />;
}
