import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '@regnal/ui';

import { useClient } from '../hooks/use-client';
import { HomeScreen } from '../screens/home-screen';
import { SentenceListScreen } from '../screens/sentence-list-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { StatsScreen } from '../screens/stats-screen';
import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';
import { TAB_NAMES } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS = {
  NowPlaying: HomeScreen,
  SentenceList: SentenceListScreen,
  Stats: StatsScreen,
  Settings: SettingsScreen,
};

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
    </Tab.Navigator>
  );
}
