import { IconButton, type IconButtonProps } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { usePlayerCommands } from '../../hooks/use-player-commands';

type TransportButtonProps = Pick<IconButtonProps, 'variant' | 'size' | 'iconSize'>;

export function PlayPauseButton(props: TransportButtonProps) {
  const { t } = useTranslation('player');
  const status = useStore(useClient().playback.store, (state) => state.status);
  const { togglePlayback } = usePlayerCommands();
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
  const { skip } = usePlayerCommands();
  return <IconButton icon="skip-solid" label={t('skip')} onPress={skip} {...props} />;
}

export function RestartButton(props: TransportButtonProps) {
  const { t } = useTranslation('player');
  const { seekTo } = usePlayerCommands();
  return <IconButton icon="rotate-ccw" label={t('restart')} onPress={() => seekTo(0)} {...props} />;
}
