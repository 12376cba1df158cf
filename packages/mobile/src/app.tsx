import './i18n';

import { createRegnalApp } from '@regnal/core';
import {
  type ArtworkFinder,
  ArtworkFinderContext,
  colors,
  UiProvider,
  useAppFonts,
} from '@regnal/ui';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext } from './hooks/use-services';
import type { AppServices } from './services/app-services';
import { SessionRoot } from './session/session-root';

/** The whole app. Each entry point builds `services` once, from its platform's adapters. */
export function App({ services }: { services: AppServices }) {
  const context = useMemo(() => ({ services, app: createRegnalApp(services) }), [services]);
  const areFontsReady = useAppFonts();
  const { PlayerHost } = services;
  const findArtwork = useCallback<ArtworkFinder>(
    async (libraryId, pixelSize) => {
      const uri = await services
        .findDeviceArtworkUri?.(libraryId, pixelSize)
        .catch(services.logError);
      return uri ?? null;
    },
    [services],
  );

  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <UiProvider>
          <StatusBar style="light" />
          <ArtworkFinderContext value={findArtwork}>
            <SessionRoot areFontsReady={areFontsReady} />
          </ArtworkFinderContext>
          {PlayerHost && <PlayerHost />}
        </UiProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
