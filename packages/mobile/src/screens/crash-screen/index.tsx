import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/action-button';
import { StatusScreen } from '../../components/status-screen';

export function CrashScreen({ onRestart }: { onRestart(): Promise<void> }) {
  const { t } = useTranslation('session');

  return (
    <StatusScreen icon="alert-triangle" title={t('crash.title')} message={t('crash.message')}>
      <ActionButton label={t('crash.restart')} action={onRestart} />
    </StatusScreen>
  );
}
