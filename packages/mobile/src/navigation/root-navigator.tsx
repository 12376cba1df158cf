import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors, SheetHost, useIsWide } from '@regnal/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { MiniPlayer } from '../components/player/mini-player';
import { ScanConfirmationSheet } from '../components/scan-confirmation-sheet';
import { SentenceConfirmationSheet } from '../components/sentence-confirmation-sheet';
import { SnackbarHost } from '../components/snackbar-host';
import { useClient } from '../hooks/use-client';
import { LinkEmailScreen } from '../screens/link-email-screen';
import { PairingScreen } from '../screens/pairing-screen';
import { RecentlyPlayedScreen } from '../screens/recently-played-screen';
import { ShareCardScreen } from '../screens/share-card-screen';
import { StoredDataScreen } from '../screens/stored-data-screen';
import { UnlockSheet } from '../screens/unlock-sheet';
import { UnplayableSongsScreen } from '../screens/unplayable-songs-screen';
import { closeSentenceConfirmation } from '../stores/sentence-confirmation-store';
import { hideSnackbar } from '../stores/snackbar-store';
import { closeUnlockSheet } from '../stores/unlock-store';
import { LINKING } from './linking';
import { PlayerShortcuts } from './player-shortcuts';
import type { RootParamList, RouteName } from './routes';
import { Sidebar } from './sidebar';
import { TabNavigator } from './tab-navigator';

// Already on for phones. In a browser, it takes hidden tabs out of the keyboard's focus order.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator<RootParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.navigationBar },
};

/** The current route is `Tabs` until the tab navigator has mounted its first tab. */
function getRouteName(route: { name: string } | undefined): RouteName {
  return !route || route.name === 'Tabs' ? 'NowPlaying' : (route.name as RouteName);
}

function closeSheets(): void {
  closeSentenceConfirmation();
  closeUnlockSheet();
}

/** Everything that a signed-in listener sees. */
export function RootNavigator() {
  const { t } = useTranslation('navigation');
  const { clientType } = useClient();
  const isWide = useIsWide();
  const navigation = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<RouteName>('NowPlaying');

  // An open sheet must not carry over into the next session.
  useEffect(() => closeSheets, []);

  function updateRouteName() {
    setRouteName(getRouteName(navigation.getCurrentRoute()));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={LINKING[clientType]}
      documentTitle={{
        formatter: (_options, route) =>
          t('documentTitle', { page: t(`routes.${getRouteName(route)}`) }),
      }}
      onReady={updateRouteName}
      onStateChange={() => {
        updateRouteName();
        hideSnackbar();
      }}
    >
      {/* Sheets render into this host, so that they can read the client and navigate. */}
      <SheetHost>
        <View className="flex-1 flex-row">
          {isWide && <Sidebar routeName={routeName} />}
          <View role="main" className="flex-1">
            <View className="flex-1">
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                {clientType === 'phone' && (
                  <Stack.Group>
                    <Stack.Screen name="RecentlyPlayed" component={RecentlyPlayedScreen} />
                    <Stack.Screen name="ShareCard" component={ShareCardScreen} />
                    <Stack.Screen name="Pairing" component={PairingScreen} />
                    <Stack.Screen name="UnplayableSongs" component={UnplayableSongsScreen} />
                    <Stack.Screen name="StoredData" component={StoredDataScreen} />
                    <Stack.Screen name="LinkEmail" component={LinkEmailScreen} />
                  </Stack.Group>
                )}
              </Stack.Navigator>
              <SnackbarHost />
            </View>
            {isWide && routeName !== 'NowPlaying' && (
              <MiniPlayer
                onOpen={() => navigation.navigate('Tabs', { screen: 'NowPlaying' }, { pop: true })}
              />
            )}
          </View>
        </View>
        <SentenceConfirmationSheet />
        <ScanConfirmationSheet />
        <UnlockSheet />
        {clientType === 'web' && <PlayerShortcuts />}
      </SheetHost>
    </NavigationContainer>
  );
}
