import { Button, Screen, sizes, StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OnboardingHeader } from '../../components/onboarding-header';
import { ServerStateStatus } from '../../components/server-state-status';
import { useRunAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { getErrorText } from '../../i18n/error-text';
import { EmptyLibraryStatus } from './empty-library-status';
import { ImportProgress } from './import-progress';

export function LibraryImportScreen() {
  const hasServerState = useStore(useClient().sync.store, (state) => state.hasServerState);

  return (
    <Screen header={<OnboardingHeader />} maxWidth={sizes.form}>
      {hasServerState ? <ImportStatus /> : <ServerStateStatus />}
    </Screen>
  );
}

function ImportStatus() {
  const { t } = useTranslation(['libraryImport', 'common']);
  const { library } = useClient();
  const { scan, lastScan } = useStore(library.store);
  const runAction = useRunAction();
  const scanLibrary = () => runAction(() => library.scanLibrary());

  if (scan.type === 'scanning') {
    return <ImportProgress readCount={scan.readCount} totalCount={scan.totalCount} />;
  }
  if (scan.type === 'failed') {
    return (
      <StatusView
        icon="alert-triangle"
        headingLevel={1}
        title={t('failed')}
        message={getErrorText(scan.errorCode)}
      >
        <Button label={t('common:retry')} onPress={scanLibrary} />
      </StatusView>
    );
  }
  if (!lastScan) return <ImportProgress readCount={0} totalCount={null} />;
  return <EmptyLibraryStatus playableCount={lastScan.songCount} onRefresh={scanLibrary} />;
}
