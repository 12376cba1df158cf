import type { LinkingOptions } from '@react-navigation/native';
import type { ClientType } from '@regnal/core';

import type { RootParamList } from './routes';

const SHARED_TAB_PATHS = { NowPlaying: '', SentenceList: 'register', Stats: 'stats' };
const SHARED_PATHS = {
  RecentlyPlayed: 'recent',
  ShareCard: { path: 'share', parse: { reignNumber: Number } },
};

export const LINKING: Record<ClientType, LinkingOptions<RootParamList>> = {
  web: {
    prefixes: [],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: { ...SHARED_TAB_PATHS, ...SHARED_PATHS } } },
    },
  },
  phone: {
    prefixes: ['regnal://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { ...SHARED_TAB_PATHS, Settings: 'settings' } },
        ...SHARED_PATHS,
        Pairing: 'pairing',
        UnplayableSongs: 'unplayable',
        StoredData: 'stored-data',
        LinkEmail: 'link-email',
      },
    },
  },
};
