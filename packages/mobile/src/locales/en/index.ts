import { common } from './common';
import { errors } from './errors';
import { player } from './player';
import { webViewPlayer } from './web-view-player';

/** One namespace per screen, beside the shared `common`, `errors` and `player`. */
export const en = {
  common,
  errors,
  player,
  webViewPlayer,
};
