import { Button } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '../../components/status-screen';
import { useRunAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-services';

interface StorageErrorScreenProps {
  errorCode: 'storage_unavailable' | 'storage_corrupt';
}

export function StorageErrorScreen({ errorCode }: StorageErrorScreenProps) {
  const { t } = useTranslation(['session', 'common']);
  const app = useApp();
  const runAction = useRunAction();

  return (
    <StatusScreen
      icon="hard-drive"
      title={t(`${errorCode}.title`)}
      message={t(`${errorCode}.message`)}
    >
      <Button label={t('common:retry')} onPress={() => runAction(() => app.start())} />
      {errorCode === 'storage_corrupt' && (
        <Button
          variant="secondary"
          label={t('storage_corrupt.reset')}
          onPress={() => runAction(() => app.resetLocalData())}
        />
      )}
    </StatusScreen>
  );
}
