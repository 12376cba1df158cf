import type { CompanionState } from '@regnal/core/warrants';
import { Button, type IconName, NumberedSteps, StatusView } from '@regnal/ui';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenteredContent } from '../components/centered-content';
import { LoadQueueButton } from '../components/load-queue-button';
import { RecoveryNotice } from '../components/recovery-notice';
import { WindowFrame } from '../components/window-frame';
import { useBridge } from '../hooks/use-bridge';
import { getProblem, type Problem } from '../problems';

const PROBLEM_ICONS: Record<Problem, IconName> = {
  offline: 'wifi-off',
  automation_denied: 'lock',
  music_unavailable: 'music',
  library_empty: 'inbox',
  library_not_synced: 'cloud-off',
  storage: 'hard-drive',
  unknown: 'alert-circle',
};

function AutomationSteps() {
  const { t } = useTranslation('companion', { keyPrefix: 'problems.automation_denied' });
  const bridge = useBridge();
  return (
    <>
      <View className="pb-3">
        <NumberedSteps steps={[t('step1'), t('step2'), t('step3')]} />
      </View>
      <Button label={t('openSettings')} onPress={() => void bridge.openAutomationSettings()} />
    </>
  );
}

export function LoadingScreen() {
  const { t } = useTranslation('companion');
  return (
    <WindowFrame>
      <CenteredContent>
        <StatusView headingLevel={1} title={t('common.loading')} />
      </CenteredContent>
    </WindowFrame>
  );
}

export function EmptyScreen({ recoveredDeletion }: Pick<CompanionState, 'recoveredDeletion'>) {
  const { t } = useTranslation('companion');
  return (
    <WindowFrame canUnpair>
      <CenteredContent>
        {recoveredDeletion && <RecoveryNotice deletion={recoveredDeletion} />}
        <StatusView
          headingLevel={1}
          icon="check"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <LoadQueueButton variant="secondary" label={t('common.checkAgain')} />
        </StatusView>
      </CenteredContent>
    </WindowFrame>
  );
}

export function BlockedScreen({ errorCode }: Pick<CompanionState, 'errorCode'>) {
  const { t } = useTranslation('companion');
  const problem = getProblem(errorCode);
  const isAutomationDenied = problem === 'automation_denied';
  return (
    <WindowFrame canUnpair>
      <CenteredContent>
        <StatusView
          headingLevel={1}
          icon={PROBLEM_ICONS[problem]}
          title={t(`problems.${problem}.title`)}
          message={t(`problems.${problem}.message`)}
        >
          {isAutomationDenied && <AutomationSteps />}
          <LoadQueueButton
            variant={isAutomationDenied ? 'secondary' : 'primary'}
            label={t('common.tryAgain')}
          />
        </StatusView>
      </CenteredContent>
    </WindowFrame>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('companion', { keyPrefix: 'crash' });
  return (
    <WindowFrame>
      <CenteredContent>
        <StatusView headingLevel={1} icon="alert-circle" title={t('title')} message={t('message')}>
          <Button label={t('action')} onPress={() => resetErrorBoundary()} />
        </StatusView>
      </CenteredContent>
    </WindowFrame>
  );
}
