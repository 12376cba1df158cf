import type { PairedDevice } from '@regnal/core';
import { Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '../../components/confirmation-sheet';
import { useClient } from '../../hooks/use-client';
import { useNow } from '../../hooks/use-now';
import { formatRelativeTime } from '../../i18n/format';
import { showSnackbar } from '../../stores/snackbar-store';
import { ActionCard } from './action-card';

export function DeviceList() {
  const { t } = useTranslation('pairing', { keyPrefix: 'devices' });
  const { account } = useClient();
  const devices = useStore(account.store, (state) => state.devices);
  const now = useNow();
  const [deviceToDelete, setDeviceToDelete] = useState<PairedDevice | null>(null);

  async function deleteDevice(deviceId: string) {
    await account.deleteDevice(deviceId);
    showSnackbar(t('deleted'));
  }

  return (
    <View className="gap-2">
      {devices.length === 0 && <Text color="mutedForeground">{t('empty')}</Text>}
      {devices.map((device) => (
        <ActionCard
          key={device.id}
          icon="monitor"
          title={device.name}
          subtitle={t('lastSeen', { time: formatRelativeTime(device.lastSeenAt, now) })}
          action={{
            text: t('delete'),
            label: t('deleteLabel', { name: device.name }),
            color: 'danger',
            onPress: () => setDeviceToDelete(device),
          }}
        />
      ))}
      {deviceToDelete && (
        <ConfirmationSheet
          title={t('confirmationTitle')}
          confirmLabel={t('delete')}
          confirmVariant="danger"
          onConfirm={() => deleteDevice(deviceToDelete.id)}
          onClose={() => setDeviceToDelete(null)}
        >
          <Text color="mutedForeground">
            {t('confirmationMessage', { name: deviceToDelete.name })}
          </Text>
        </ConfirmationSheet>
      )}
    </View>
  );
}
