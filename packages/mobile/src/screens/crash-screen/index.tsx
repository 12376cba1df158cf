import { Button } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { ActionError } from '../../components/action-error';
import { StatusScreen } from '../../components/status-screen';
import { useTrackedAction } from '../../hooks/use-action';

export function CrashScreen({ onRestart }: { onRestart(): Promise<void> }) {
  const { t } = useTranslation('session');
  const { runAction, isRunning, errorCode } = useTrackedAction();

  return (
    <StatusScreen icon="alert-triangle" title={t('crash.title')} message={t('crash.message')}>
      <ActionError errorCode={errorCode} />
      <Button
        label={t('crash.restart')}
        isLoading={isRunning}
        onPress={() => runAction(onRestart)}
      />
    </StatusScreen>
  );
}
