import type { PairedDevice } from '@regnal/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useClient, useIsUnlocked } from '../../hooks/use-client';
import { useRequireUnlock } from '../../hooks/use-require-unlock';

/** A Mac that pairs again may keep its ID, so `pairedAt` is compared too. */
function findNewDevice(
  devices: readonly PairedDevice[],
  previousDevices: readonly PairedDevice[],
): PairedDevice | undefined {
  return devices.find(
    (device) =>
      !previousDevices.some(({ id, pairedAt }) => id === device.id && pairedAt === device.pairedAt),
  );
}

export function usePairingScreen() {
  const { t } = useTranslation('pairing');
  const { account } = useClient();
  const isUnlocked = useIsUnlocked();
  const requireUnlock = useRequireUnlock();
  const [newDeviceName, setNewDeviceName] = useState<string | null>(null);

  useEffect(
    () =>
      account.store.subscribe((state, previousState) => {
        const device = findNewDevice(state.devices, previousState.devices);
        if (!device) return;
        setNewDeviceName(device.name);
        AccessibilityInfo.announceForAccessibility(t('paired.title', { name: device.name }));
      }),
    [account, t],
  );

  const restartPairing = () => setNewDeviceName(null);

  return {
    isUnlocked,
    newDeviceName,
    restartPairing,
    requestUnlock: () => requireUnlock('pairing', restartPairing),
  };
}
