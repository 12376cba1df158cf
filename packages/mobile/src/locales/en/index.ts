import { common } from './common';
import { errors } from './errors';
import { libraryImport } from './library-import';
import { linkEmail } from './link-email';
import { musicAccess } from './music-access';
import { navigation } from './navigation';
import { nowPlaying } from './now-playing';
import { pairing } from './pairing';
import { player } from './player';
import { recentlyPlayed } from './recently-played';
import { reignComplete } from './reign-complete';
import { sentenceList } from './sentence-list';
import { session } from './session';
import { settings } from './settings';
import { shareCard } from './share-card';
import { signInLink } from './sign-in-link';
import { stats } from './stats';
import { storedData } from './stored-data';
import { unlock } from './unlock';
import { unplayableSongs } from './unplayable-songs';
import { webViewPlayer } from './web-view-player';
import { welcome } from './welcome';

/** One namespace per screen, beside the shared `common`, `errors` and `player`. */
export const en = {
  common,
  errors,
  libraryImport,
  linkEmail,
  musicAccess,
  navigation,
  nowPlaying,
  pairing,
  player,
  recentlyPlayed,
  reignComplete,
  sentenceList,
  session,
  settings,
  shareCard,
  signInLink,
  stats,
  storedData,
  unlock,
  unplayableSongs,
  webViewPlayer,
  welcome,
};
