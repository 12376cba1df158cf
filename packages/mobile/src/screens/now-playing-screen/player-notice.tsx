import { NoticeBanner, useAnnouncement } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRunAction } from '../../hooks/use-action';
import { useClient, useIsUnlocked } from '../../hooks/use-client';
import { usePlaybackNotice } from '../../hooks/use-playback-notice';

/** Shows the most important notice, if there is one. */
export function PlayerNotice({ onOpenHelp }: { onOpenHelp(): void }) {
  const { t } = useTranslation(['nowPlaying', 'common']);
  const { clientType, musicAccess, reign } = useClient();
  const isUnlocked = useIsUnlocked();
  const playbackNotice = usePlaybackNotice();
  useAnnouncement(playbackNotice?.message ?? null);
  const runAction = useRunAction();
  const accessStatus = useStore(musicAccess.store, (state) => state.status);
  const isFirstSong = useStore(
    reign.store,
    ({ current }) => current?.number === 1 && current.position === 0,
  );

  if (clientType === 'web' && !isUnlocked) {
    return <NoticeBanner icon="lock" tone="accent" message={t('notices.readOnly')} />;
  }
  if (playbackNotice) return <NoticeBanner {...playbackNotice} />;
  if (accessStatus === 'syncLibraryOff' || accessStatus === 'unreachable') {
    return (
      <NoticeBanner
        icon="cloud-off"
        tone="accent"
        message={t(`notices.${accessStatus}`)}
        action={{
          label: t('common:retry'),
          onPress: () => runAction(() => musicAccess.checkAccess()),
        }}
      />
    );
  }
  if (isFirstSong) {
    return (
      <NoticeBanner
        icon="shuffle"
        tone="accent"
        message={t('notices.firstReign')}
        action={{ label: t('notices.learnMore'), onPress: onOpenHelp }}
      />
    );
  }
  return null;
}
