import '../i18n';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { UiProvider } from '@regnal/ui';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SentenceConfirmationSheet } from '../components/sentence-confirmation-sheet';
import { SnackbarHost } from '../components/snackbar-host';
import { ClientContext } from '../hooks/use-client';
import { AppContext } from '../hooks/use-services';
import type { RootParamList } from '../navigation/routes';
import type { AppServices } from '../services/app-services';
import { closeSentenceConfirmation } from '../stores/sentence-confirmation-store';
import { hideSnackbar } from '../stores/snackbar-store';
import { closeUnlockSheet } from '../stores/unlock-store';
import {
  createFakeApp,
  createFakeClient,
  createFakeServices,
  type FakeClientOptions,
} from './fake-client';

const Stack = createNativeStackNavigator();

const ROUTE_NAMES: (keyof RootParamList)[] = [
  'Tabs',
  'RecentlyPlayed',
  'ShareCard',
  'Pairing',
  'UnplayableSongs',
  'StoredData',
  'LinkEmail',
];

interface RenderScreenOptions extends FakeClientOptions {
  /** Replaces the client built from the other options, so that actions can be mocked first. */
  client?: ReturnType<typeof createFakeClient>;
  services?: Partial<AppServices>;
  /** What `useRoute().params` returns. */
  params?: object;
}

/** Renders `element` as the first route of a stack whose other routes are empty. */
export async function renderScreen(element: ReactElement, options: RenderScreenOptions = {}) {
  closeSentenceConfirmation();
  closeUnlockSheet();
  hideSnackbar();

  const client = options.client ?? createFakeClient(options);
  const app = createFakeApp({ phase: 'signedIn', client });
  const services = createFakeServices({ clientType: client.clientType, ...options.services });
  const navigation = createNavigationContainerRef();

  await render(
    <AppContext value={{ services, app }}>
      <ClientContext value={client}>
        <GestureHandlerRootView>
          <NavigationContainer ref={navigation}>
            <UiProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Subject" initialParams={options.params}>
                  {() => element}
                </Stack.Screen>
                {ROUTE_NAMES.map((name) => (
                  <Stack.Screen key={name} name={name}>
                    {() => null}
                  </Stack.Screen>
                ))}
              </Stack.Navigator>
              <SentenceConfirmationSheet />
              <SnackbarHost />
            </UiProvider>
          </NavigationContainer>
        </GestureHandlerRootView>
      </ClientContext>
    </AppContext>,
  );

  return { client, app, services, navigation };
}
