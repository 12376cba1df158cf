import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/action-button';
import { StatusScreen } from '../../components/status-screen';
import { useApp } from '../../hooks/use-services';

interface StorageErrorScreenProps {
  errorCode: 'storage_unavailable' | 'storage_corrupt';
}

export function StorageErrorScreen({ errorCode }: StorageErrorScreenProps) {
  const { t } = useTranslation(['session', 'common']);
  const app = useApp();

  return (
    <StatusScreen
      icon="hard-drive"
      title={t(`${errorCode}.title`)}
      message={t(`${errorCode}.message`)}
    >
      <ActionButton label={t('common:retry')} action={() => app.start()} />
      {errorCode === 'storage_corrupt' && (
        <ActionButton
          variant="secondary"
          label={t('storage_corrupt.reset')}
          action={() => app.resetLocalData()}
        />
      )}
    </StatusScreen>
  );
}
