import type { CompanionState } from '@regnal/core/warrants';
import { NoticeBanner, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecoveryNotice } from '../../components/recovery-notice';
import { getProblem } from '../../problems';
import { countRows } from './row-counts';

function Heading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View aria-live="polite" className="pb-1">
      <Text role="heading" aria-level={1} variant="title" color="primary">
        {title}
      </Text>
      <Text color="mutedForeground">{subtitle}</Text>
    </View>
  );
}

export function QueueHeader({ state }: { state: CompanionState }) {
  const { t } = useTranslation('companion', { keyPrefix: 'queue' });
  const count = state.rows.length;
  const isMostlyAbsent = state.rows.some(
    ({ match }) => match.type === 'ambiguous' && match.reason === 'mostly_absent',
  );
  return (
    <>
      <Heading title={t('title', { count })} subtitle={t('subtitle', { count })} />
      {state.recoveredDeletion && <RecoveryNotice deletion={state.recoveredDeletion} />}
      {isMostlyAbsent && (
        <NoticeBanner icon="cloud-off" tone="accent" message={t('mostlyAbsent')} />
      )}
    </>
  );
}

function getSummaryKey({ rows, isStopRequested }: CompanionState) {
  if (countRows(rows, 'interrupted') > 0) return 'interrupted';
  if (countRows(rows, 'deleted', 'not_found', 'not_awaiting') === rows.length) return 'complete';
  return isStopRequested ? 'stopped' : 'incomplete';
}

export function SummaryHeader({ state }: { state: CompanionState }) {
  const { t } = useTranslation('companion');
  const { rows, errorCode } = state;
  const summaryKey = getSummaryKey(state);
  // An interrupted row may have been deleted, so the count is not known yet.
  const title =
    summaryKey === 'interrupted'
      ? t('summary.interruptedTitle')
      : t('summary.title', { count: countRows(rows, 'deleted') });
  const failedCount = countRows(rows, 'failed');
  const changedCount = countRows(rows, 'changed');
  return (
    <>
      <Heading title={title} subtitle={t(`summary.${summaryKey}`)} />
      {errorCode && (
        <NoticeBanner
          icon="alert-circle"
          tone="danger"
          message={t(`problems.${getProblem(errorCode)}.interruption`)}
        />
      )}
      {failedCount > 0 && (
        <NoticeBanner
          icon="rotate-ccw"
          tone="danger"
          message={t('summary.failed', { count: failedCount })}
        />
      )}
      {changedCount > 0 && (
        <NoticeBanner
          icon="alert-triangle"
          tone="accent"
          message={t('summary.changed', { count: changedCount })}
        />
      )}
    </>
  );
}
