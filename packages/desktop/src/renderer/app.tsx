import type { CompanionState } from '@regnal/core/warrants';
import { UiProvider, useAppFonts } from '@regnal/ui';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import type { CompanionBridge } from '../shared/companion-bridge';
import { TitleBar } from './components/title-bar';
import { BridgeContext, useCompanionState } from './hooks/use-bridge';
import { i18n } from './i18n';
import { PairingScreen } from './screens/pairing-screen';
import { QueueScreen } from './screens/queue-screen';
import { BlockedScreen, CrashScreen, EmptyScreen, LoadingScreen } from './screens/status-screens';

function CurrentScreen({ state }: { state: CompanionState }) {
  if (state.phase === 'loading') return <LoadingScreen />;
  if (state.phase === 'unpaired') return <PairingScreen errorCode={state.errorCode} />;
  if (state.phase === 'blocked') return <BlockedScreen errorCode={state.errorCode} />;
  if (state.rows.length === 0) return <EmptyScreen recoveredDeletion={state.recoveredDeletion} />;
  return <QueueScreen state={state} />;
}

function WindowContent() {
  const state = useCompanionState();
  return (
    <View className="flex-1 bg-background">
      <TitleBar phase={state.phase} />
      <ErrorBoundary FallbackComponent={CrashScreen} resetKeys={[state.phase]}>
        <CurrentScreen state={state} />
      </ErrorBoundary>
    </View>
  );
}

export function CompanionApp({ bridge }: { bridge: CompanionBridge }) {
  if (!useAppFonts()) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <UiProvider>
        <BridgeContext value={bridge}>
          <WindowContent />
        </BridgeContext>
      </UiProvider>
    </I18nextProvider>
  );
}
