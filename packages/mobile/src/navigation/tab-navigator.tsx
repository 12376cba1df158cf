import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useIsWide } from '@regnal/ui';
import type { ReactNode } from 'react';

import { useClient } from '../hooks/use-client';
import { HomeScreen } from '../screens/home-screen';
import { RecentlyPlayedScreen } from '../screens/recently-played-screen';
import { SentenceListScreen } from '../screens/sentence-list-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { ShareCardScreen } from '../screens/share-card-screen';
import { StatsScreen } from '../screens/stats-screen';
import type { DetailParamList, TabParamList } from './routes';
import { TabBar } from './tab-bar';
import { TAB_NAMES } from './tabs';

const Tab = createBottomTabNavigator<TabParamList & DetailParamList>();

const TAB_SCREENS = {
  NowPlaying: HomeScreen,
  SentenceList: SentenceListScreen,
  Stats: StatsScreen,
  Settings: SettingsScreen,
};

/** Resets its screen on each visit, as a stack does: a share card must start redacted. */
function MountWhileFocused({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

export function TabNavigator() {
  const { clientType } = useClient();
  const isWide = useIsWide();

  return (
    <Tab.Navigator
      // A browser's Back button retraces every visit.
      backBehavior={clientType === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (isWide ? null : <TabBar {...props} />)}
    >
      {TAB_NAMES[clientType].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
      {/* Leaving a pushed screen for a tab would remove its entry from the browser's history. */}
      {clientType === 'web' && (
        <Tab.Group
          screenLayout={({ children }) => <MountWhileFocused>{children}</MountWhileFocused>}
        >
          <Tab.Screen name="RecentlyPlayed" component={RecentlyPlayedScreen} />
          <Tab.Screen name="ShareCard" component={ShareCardScreen} />
        </Tab.Group>
      )}
    </Tab.Navigator>
  );
}
