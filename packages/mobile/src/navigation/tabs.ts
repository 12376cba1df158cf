import type { ClientType } from '@regnal/core';
import type { IconName } from '@regnal/ui';

import type { TabParamList } from './routes';

export type TabName = keyof TabParamList;

export const ICON_BY_TAB: Record<TabName, IconName> = {
  NowPlaying: 'disc',
  SentenceList: 'book-open',
  Stats: 'bar-chart-2',
  Settings: 'settings',
};

/** The web client has no pairing and no purchase, so it has no Settings. */
export const TAB_NAMES: Record<ClientType, readonly TabName[]> = {
  phone: ['NowPlaying', 'SentenceList', 'Stats', 'Settings'],
  web: ['NowPlaying', 'SentenceList', 'Stats'],
};
