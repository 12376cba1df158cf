import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/action-button';
import { StatusScreen } from '../../components/status-screen';

export function InactiveTabScreen({ activateTab }: { activateTab(): Promise<void> }) {
  const { t } = useTranslation('session');

  return (
    <StatusScreen icon="copy" title={t('inactiveTab.title')} message={t('inactiveTab.message')}>
      <ActionButton label={t('inactiveTab.takeOver')} action={activateTab} />
    </StatusScreen>
  );
}
