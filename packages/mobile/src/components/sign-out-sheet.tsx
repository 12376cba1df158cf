import { NoticeBanner, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useClient } from '../hooks/use-client';
import { useApp } from '../hooks/use-services';
import { ConfirmationSheet } from './confirmation-sheet';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings');
  const app = useApp();
  const unsentChangeCount = useStore(useClient().sync.store, (state) => state.unsentChangeCount);
  const hasUnsentChanges = unsentChangeCount > 0;

  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      confirmLabel={t(hasUnsentChanges ? 'signOut.confirmWithUnsentChanges' : 'signOut.label')}
      confirmVariant={hasUnsentChanges ? 'danger' : 'primary'}
      onConfirm={() => app.signOut()}
      onClose={onClose}
    >
      <Text color="mutedForeground">{t('signOut.message')}</Text>
      {hasUnsentChanges && (
        <NoticeBanner
          icon="alert-triangle"
          tone="accent"
          message={t('signOut.unsentChanges', { count: unsentChangeCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
