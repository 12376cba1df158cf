import { useNavigation } from '@react-navigation/native';
import type { Account } from '@regnal/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useRunAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { useRequireUnlock } from '../../hooks/use-require-unlock';
import { useServices } from '../../hooks/use-services';

const EXPORT_FILE_NAME = 'regnal-export.json';

type SheetName = 'signOut' | 'deleteAccount';

interface SettingsModel {
  account: Account;
  deviceCount: number;
  isExporting: boolean;
  visibleSheet: SheetName | null;
  setVisibleSheet(name: SheetName): void;
  closeSheet(): void;
  exportAccount(): Promise<void>;
  openPairing(): void;
  openUnplayableSongs(): void;
  openStoredData(): void;
  openLinkEmail(): void;
}

export function useSettingsScreen(): SettingsModel {
  const navigation = useNavigation();
  const client = useClient();
  const { sharing } = useServices();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();
  const account = useStore(client.account.store, (state) => state.account);
  const deviceCount = useStore(client.account.store, (state) => state.devices.length);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const [isExporting, setIsExporting] = useState(false);

  async function exportAccount() {
    setIsExporting(true);
    await runAction(async () =>
      sharing.shareJson(await client.account.exportAccount(), EXPORT_FILE_NAME),
    );
    setIsExporting(false);
  }

  function openPairing() {
    const navigateToPairing = () => navigation.navigate('Pairing');
    // A refunded account must still be able to unpair its Macs.
    if (deviceCount > 0) navigateToPairing();
    else requireUnlock('pairing', navigateToPairing);
  }

  return {
    account,
    deviceCount,
    isExporting,
    visibleSheet,
    setVisibleSheet,
    closeSheet: () => setVisibleSheet(null),
    exportAccount,
    openPairing,
    openUnplayableSongs: () => navigation.navigate('UnplayableSongs'),
    openStoredData: () => navigation.navigate('StoredData'),
    openLinkEmail: () => navigation.navigate('LinkEmail'),
  };
}
