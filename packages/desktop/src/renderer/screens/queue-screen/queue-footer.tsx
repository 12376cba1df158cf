import type { CompanionState, QueueRow } from '@regnal/core/warrants';
import { Button, ProgressBar, Text } from '@regnal/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadQueueButton } from '../../components/load-queue-button';
import { useBridge } from '../../hooks/use-bridge';
import { useCommand } from '../../hooks/use-command';
import { joinDetails } from '../../text-format';
import { countRows, countUndecidedRows } from './row-counts';

interface FooterBarProps {
  status: string;
  progressBar?: ReactNode;
  children: ReactNode;
}

function FooterBar({ status, progressBar, children }: FooterBarProps) {
  return (
    <View className="h-20 flex-row items-center gap-2.5 border-t border-divider bg-navigation-bar px-8">
      <View className="flex-1 gap-2 pr-4">
        <Text variant="caption" color="mutedForeground" isTabular>
          {status}
        </Text>
        {progressBar}
      </View>
      {children}
    </View>
  );
}

export function ReviewFooter({ rows, onExecute }: { rows: QueueRow[]; onExecute(): void }) {
  const { t } = useTranslation('companion');
  const bridge = useBridge();
  const [loadQueue, isLoading] = useCommand(() => bridge.loadQueue());
  const undecidedCount = countUndecidedRows(rows);
  const readyCount = rows.length - undecidedCount;
  const status = joinDetails([
    readyCount > 0 && t('queue.readyCount', { count: readyCount }),
    undecidedCount > 0 && t('queue.undecidedCount', { count: undecidedCount }),
  ]);

  return (
    <FooterBar status={status}>
      <Button
        variant="secondary"
        size="small"
        label={t('common.checkAgain')}
        isLoading={isLoading}
        onPress={loadQueue}
      />
      <Button
        size="small"
        label={t('queue.execute')}
        isDisabled={readyCount === 0 || isLoading}
        onPress={onExecute}
      />
    </FooterBar>
  );
}

export function ProgressFooter({ state: { rows, isStopRequested } }: { state: CompanionState }) {
  const { t } = useTranslation('companion', { keyPrefix: 'execution' });
  const bridge = useBridge();
  const totalCount = rows.length - countRows(rows, 'idle');
  const completedCount = totalCount - countRows(rows, 'waiting', 'running');
  const progress = totalCount > 0 ? t('progress', { completedCount, totalCount }) : t('preparing');

  return (
    <FooterBar
      status={isStopRequested ? t('stopping') : progress}
      progressBar={
        <ProgressBar
          label={progress}
          color="primary"
          fraction={completedCount / Math.max(totalCount, 1)}
        />
      }
    >
      <Button
        variant="secondary"
        size="small"
        label={t('stop')}
        isDisabled={isStopRequested}
        onPress={() => void bridge.stopExecution()}
      />
    </FooterBar>
  );
}

export function SummaryFooter({ rows }: { rows: QueueRow[] }) {
  const { t } = useTranslation('companion', { keyPrefix: 'summary' });
  const deletedCount = countRows(rows, 'deleted');
  const absentCount = countRows(rows, 'not_found');
  const interruptedCount = countRows(rows, 'interrupted');
  const otherCount = rows.length - deletedCount - absentCount - interruptedCount;
  const status = joinDetails([
    deletedCount > 0 && t('deletedCount', { count: deletedCount }),
    absentCount > 0 && t('absentCount', { count: absentCount }),
    interruptedCount > 0 && t('interruptedCount', { count: interruptedCount }),
    otherCount > 0 && t('otherCount', { count: otherCount }),
  ]);

  return (
    <FooterBar status={status}>
      <LoadQueueButton size="small" label={t('done')} className="min-w-24" />
    </FooterBar>
  );
}
