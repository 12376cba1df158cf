import { App } from '@regnal/mobile/src/app';
import type { AppServices } from '@regnal/mobile/src/services/app-services';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';

/** A phone needs its root component at once, so the component waits for `pendingServices`. */
export function registerApp(pendingServices: Promise<AppServices>): void {
  function LoadedApp(): ReactNode {
    return <App services={use(pendingServices)} />;
  }

  registerRootComponent(() => (
    <Suspense>
      <LoadedApp />
    </Suspense>
  ));
}
