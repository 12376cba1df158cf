import { StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useClient } from '../hooks/use-client';
import { ActionButton } from './action-button';

/** Shown until a device has read the account's state from the server for the first time. */
export function ServerStateStatus() {
  const { t } = useTranslation(['libraryImport', 'common']);
  const { sync } = useClient();
  const status = useStore(sync.store, (state) => state.status);

  if (status === 'syncing' || status === 'upToDate') {
    return <StatusView headingLevel={1} title={t('connecting')} />;
  }
  return (
    <StatusView
      icon="wifi-off"
      headingLevel={1}
      title={t('serverUnreachable.title')}
      message={t('serverUnreachable.message')}
    >
      <ActionButton label={t('common:retry')} action={() => sync.syncNow()} />
    </StatusView>
  );
}
