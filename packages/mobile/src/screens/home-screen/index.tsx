import { useHomeState } from '../../hooks/use-home-state';
import { LibraryImportScreen } from '../library-import-screen';
import { MusicAccessScreen } from '../music-access-screen';
import { NowPlayingScreen } from '../now-playing-screen';
import { ReignCompleteScreen } from '../reign-complete-screen';
import { NoEligibleSongView, NoReignView } from './empty-views';

/** The Playing tab. */
export function HomeScreen() {
  switch (useHomeState()) {
    case 'initialMusicAccess':
      return <MusicAccessScreen hasReign={false} />;
    case 'libraryImport':
      return <LibraryImportScreen />;
    case 'noReign':
      return <NoReignView />;
    case 'musicAccess':
      return <MusicAccessScreen hasReign />;
    case 'reignComplete':
      return <ReignCompleteScreen />;
    case 'noEligibleSong':
      return <NoEligibleSongView />;
    case 'player':
      return <NowPlayingScreen />;
  }
}
