import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_STORE_ACCOUNT,
  type FakePurchaseOutcome,
  type StoreAccount,
} from '../fakes/fake-billing';

/** The state of the simulated device. Like a real device's, it survives a relaunch of the app. */
export interface SimulatorState {
  isAirplaneModeOn: boolean;
  purchaseOutcome: FakePurchaseOutcome;
  storeAccount: StoreAccount;
  /** Whether this device has answered the Apple Music prompt. */
  hasRequestedMusicAccess: boolean;
}

export async function loadSimulatorStore(): Promise<StoreApi<SimulatorState>> {
  const store = createStore<SimulatorState>()(
    persist(
      (): SimulatorState => ({
        isAirplaneModeOn: false,
        purchaseOutcome: 'success',
        storeAccount: EMPTY_STORE_ACCOUNT,
        hasRequestedMusicAccess: false,
      }),
      {
        name: 'regnal.dev.simulator',
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
