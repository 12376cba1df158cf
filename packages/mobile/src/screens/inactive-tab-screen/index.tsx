import { Button } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { ActionError } from '../../components/action-error';
import { StatusScreen } from '../../components/status-screen';
import { useTrackedAction } from '../../hooks/use-action';

export function InactiveTabScreen({ activateTab }: { activateTab(): Promise<void> }) {
  const { t } = useTranslation('session');
  const { runAction, isRunning, errorCode } = useTrackedAction();

  return (
    <StatusScreen icon="copy" title={t('inactiveTab.title')} message={t('inactiveTab.message')}>
      <ActionError errorCode={errorCode} />
      <Button
        label={t('inactiveTab.takeOver')}
        isLoading={isRunning}
        onPress={() => runAction(activateTab)}
      />
    </StatusScreen>
  );
}
