import './i18n';

import { createRegnalApp } from '@regnal/core';
import { colors, UiProvider, useAppFonts } from '@regnal/ui';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from './components/toast-host';
import { AppContext } from './hooks/use-services';
import type { AppServices } from './services/app-services';
import { SessionRoot } from './session/session-root';

/** The whole app. Each entry point builds `services` once, from its platform's adapters. */
export function App({ services }: { services: AppServices }) {
  const context = useMemo(() => ({ services, app: createRegnalApp(services) }), [services]);
  const areFontsReady = useAppFonts();
  const { PlayerHost } = services;

  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <UiProvider>
          <StatusBar style="light" />
          <SessionRoot areFontsReady={areFontsReady} />
          <ToastHost />
          {PlayerHost && <PlayerHost />}
        </UiProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
