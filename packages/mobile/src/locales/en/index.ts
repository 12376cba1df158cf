import { linkEmail } from './link-email';
import { pairing } from './pairing';
import { recentlyPlayed } from './recently-played';
import { sentenceList } from './sentence-list';
import { settings } from './settings';
import { shareCard } from './share-card';
import { stats } from './stats';
import { storedData } from './stored-data';
import { unlock } from './unlock';
import { unplayableSongs } from './unplayable-songs';

/** One namespace per screen, beside the shared `common`, `errors` and `player`. */
export const en = {
  linkEmail,
  pairing,
  recentlyPlayed,
  sentenceList,
  settings,
  shareCard,
  stats,
  storedData,
  unlock,
  unplayableSongs,
};
