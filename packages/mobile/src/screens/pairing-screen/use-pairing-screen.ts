import type { PairedDevice } from '@regnal/core';
import { useAnnouncement } from '@regnal/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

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

interface PairingModel {
  isUnlocked: boolean;
  /** The Mac that paired while the screen was open. */
  newDeviceName: string | null;
  restartPairing(): void;
  requestUnlock(): void;
}

export function usePairingScreen(): PairingModel {
  const { t } = useTranslation('pairing');
  const { account } = useClient();
  const isUnlocked = useIsUnlocked();
  const requireUnlock = useRequireUnlock();
  const [newDeviceName, setNewDeviceName] = useState<string | null>(null);

  useEffect(
    () =>
      account.store.subscribe((state, previousState) => {
        const device = findNewDevice(state.devices, previousState.devices);
        if (device) setNewDeviceName(device.name);
      }),
    [account],
  );
  useAnnouncement(newDeviceName && t('paired.title', { name: newDeviceName }));

  const restartPairing = () => setNewDeviceName(null);

  return {
    isUnlocked,
    newDeviceName,
    restartPairing,
    requestUnlock: () => requireUnlock('pairing', restartPairing),
  };
}
