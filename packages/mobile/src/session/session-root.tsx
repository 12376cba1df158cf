import type { SessionState } from '@regnal/core';
import { LogoIcon } from '@regnal/ui';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SnackbarHost } from '../components/snackbar-host';
import { ClientContext } from '../hooks/use-client';
import { useApp, useServices } from '../hooks/use-services';
import { RootNavigator } from '../navigation/root-navigator';
import { CrashScreen } from '../screens/crash-screen';
import { InactiveTabScreen } from '../screens/inactive-tab-screen';
import { SignInLinkScreen } from '../screens/sign-in-link-screen';
import { StorageErrorScreen } from '../screens/storage-error-screen';
import { WelcomeScreen } from '../screens/welcome-screen';
import { useAppLifecycle } from './use-app-lifecycle';
import { useSignInLink } from './use-sign-in-link';

/** Starts the client while the fonts load, and shows the screen for the session's phase. */
export function SessionRoot({ areFontsReady }: { areFontsReady: boolean }) {
  const app = useApp();
  const services = useServices();
  const session = useStore(app.store);
  const { isInactiveTab, activateTab, restartClient } = useAppLifecycle();
  const link = useSignInLink();

  function renderContent() {
    if (!areFontsReady) return <LaunchView />;
    if (link.token !== null) {
      return (
        <SignInLinkScreen
          key={link.token}
          token={link.token}
          activateTab={activateTab}
          onDismiss={link.dismiss}
        />
      );
    }
    if (isInactiveTab) return <InactiveTabScreen activateTab={activateTab} />;
    return <SessionScreen session={session} />;
  }

  // The navigator has its own snackbar host, below its sheets.
  const hasNavigator = session.phase === 'signedIn' && link.token === null;

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen onRestart={() => restartClient().then(resetErrorBoundary)} />
      )}
      onError={(error) => services.logError(error)}
    >
      {renderContent()}
      {!hasNavigator && <SnackbarHost />}
    </ErrorBoundary>
  );
}

function SessionScreen({ session }: { session: SessionState }) {
  switch (session.phase) {
    case 'loading':
      return <LaunchView />;
    case 'signedOut':
      return <WelcomeScreen isSessionExpired={session.isExpired} />;
    case 'storageFailed':
      return <StorageErrorScreen errorCode={session.errorCode} />;
    case 'signedIn':
      return (
        <ClientContext value={session.client}>
          <RootNavigator />
        </ClientContext>
      );
  }
}

/** Continues the native splash screen. It has no text, because the fonts may not be loaded. */
function LaunchView() {
  return (
    <View className="flex-1 items-center justify-center">
      <LogoIcon size={96} />
    </View>
  );
}
