import '../i18n';

import type { SessionState } from '@regnal/core';
import { UiProvider } from '@regnal/ui';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext } from '../hooks/use-services';
import type { AppServices } from '../services/app-services';
import { SessionRoot } from '../session/session-root';
import {
  createFakeApp,
  createFakeClient,
  createFakeServices,
  type FakeClientOptions,
} from './fake-client';

/** Renders the whole app, with its navigators, in the phase of `session`. */
export async function renderSession(
  session: SessionState,
  serviceOverrides?: Partial<AppServices>,
) {
  const app = createFakeApp(session);
  const services = createFakeServices(serviceOverrides);
  await render(
    <AppContext value={{ app, services }}>
      <GestureHandlerRootView>
        <UiProvider>
          <SessionRoot areFontsReady />
        </UiProvider>
      </GestureHandlerRootView>
    </AppContext>,
  );
  return { app, services };
}

export async function renderSignedIn(options?: FakeClientOptions) {
  const client = createFakeClient(options);
  return { client, ...(await renderSession({ phase: 'signedIn', client })) };
}
