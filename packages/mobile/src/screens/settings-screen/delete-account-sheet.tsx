import { Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/confirmation-sheet';
import { useIsUnlocked } from '../../hooks/use-client';
import { useApp } from '../../hooks/use-services';
import { showSnackbar } from '../../stores/snackbar-store';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const app = useApp();
  const isUnlocked = useIsUnlocked();

  async function deleteAccount() {
    await app.deleteAccount();
    showSnackbar(t('done'));
  }

  return (
    <ConfirmationSheet
      title={t('title')}
      confirmLabel={t('confirm')}
      confirmVariant="danger"
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <Text>{t('message')}</Text>
      <Text color="mutedForeground">
        {t('libraryNote')} {isUnlocked && t('purchaseNote')}
      </Text>
    </ConfirmationSheet>
  );
}
