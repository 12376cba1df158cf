import type { CompanionState } from '@regnal/core/warrants';
import { Button, type IconName, NumberedSteps, StatusView } from '@regnal/ui';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenteredContent } from '../components/centered-content';
import { LoadQueueButton } from '../components/load-queue-button';
import { MainRegion } from '../components/main-region';
import { RecoveryNotice } from '../components/recovery-notice';
import { useBridge } from '../hooks/use-bridge';
import { useCommand } from '../hooks/use-command';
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

interface StatusScreenProps {
  /** Omit it to show a spinner. */
  icon?: IconName;
  title: string;
  message: string;
  notice?: ReactNode;
  children?: ReactNode;
}

function StatusScreen({ notice, ...props }: StatusScreenProps) {
  return (
    <MainRegion label={props.title}>
      <CenteredContent>
        {notice}
        <StatusView headingLevel={1} {...props} />
      </CenteredContent>
    </MainRegion>
  );
}

function StepList({ keyPrefix }: { keyPrefix: 'empty' | 'problems.automation_denied' }) {
  const { t } = useTranslation('companion', { keyPrefix });
  return (
    <View className="pb-3">
      <NumberedSteps steps={[t('step1'), t('step2'), t('step3')]} />
    </View>
  );
}

function AutomationActions() {
  const { t } = useTranslation('companion');
  const bridge = useBridge();
  return (
    <>
      <StepList keyPrefix="problems.automation_denied" />
      <View className="flex-row justify-center gap-2.5">
        <LoadQueueButton variant="secondary" size="small" label={t('common.tryAgain')} />
        <Button
          size="small"
          label={t('problems.automation_denied.openSettings')}
          onPress={() => void bridge.openAutomationSettings()}
        />
      </View>
    </>
  );
}

export function LoadingScreen() {
  const { t } = useTranslation('companion', { keyPrefix: 'loading' });
  return <StatusScreen title={t('title')} message={t('message')} />;
}

export function EmptyScreen({ recoveredDeletion }: Pick<CompanionState, 'recoveredDeletion'>) {
  const { t } = useTranslation('companion');
  return (
    <StatusScreen
      icon="file-text"
      title={t('empty.title')}
      message={t('empty.message')}
      notice={recoveredDeletion && <RecoveryNotice deletion={recoveredDeletion} />}
    >
      {!recoveredDeletion && <StepList keyPrefix="empty" />}
      <LoadQueueButton variant="secondary" label={t('common.checkAgain')} />
    </StatusScreen>
  );
}

export function BlockedScreen({ errorCode }: Pick<CompanionState, 'errorCode'>) {
  const { t } = useTranslation('companion');
  const problem = getProblem(errorCode);
  return (
    <StatusScreen
      icon={PROBLEM_ICONS[problem]}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
    >
      {problem === 'automation_denied' ? (
        <AutomationActions />
      ) : (
        <LoadQueueButton label={t('common.tryAgain')} />
      )}
    </StatusScreen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('companion', { keyPrefix: 'crash' });
  const bridge = useBridge();
  // Rendering the same state would throw again, so the queue is loaded first.
  const [reloadWindow, isReloading] = useCommand(async () => {
    await bridge.loadQueue();
    resetErrorBoundary();
  });
  return (
    <StatusScreen icon="alert-circle" title={t('title')} message={t('message')}>
      <Button label={t('action')} isLoading={isReloading} onPress={reloadWindow} />
    </StatusScreen>
  );
}
