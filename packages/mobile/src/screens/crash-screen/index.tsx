import { Button } from '@regnal/ui';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '../../components/status-screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('session');

  return (
    <StatusScreen icon="alert-triangle" title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.restart')} onPress={() => resetErrorBoundary()} />
    </StatusScreen>
  );
}
