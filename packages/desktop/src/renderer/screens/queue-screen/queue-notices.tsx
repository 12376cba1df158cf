import type { CompanionState } from '@regnal/core/warrants';
import { NoticeBanner } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { RecoveryNotice } from '../../components/recovery-notice';
import { getProblem } from '../../problems';
import { countRows } from './row-counts';

export function ReviewNotices({ state }: { state: CompanionState }) {
  const { t } = useTranslation('companion', { keyPrefix: 'queue' });
  const isMostlyAbsent = state.rows.some(
    ({ match }) => match.type === 'ambiguous' && match.reason === 'mostly_absent',
  );
  return (
    <>
      {state.recoveredDeletion && <RecoveryNotice deletion={state.recoveredDeletion} />}
      {isMostlyAbsent && (
        <NoticeBanner icon="cloud-off" tone="accent" message={t('mostlyAbsent')} />
      )}
    </>
  );
}

export function SummaryNotices({ state }: { state: CompanionState }) {
  const { t } = useTranslation('companion');
  const { rows, errorCode } = state;
  const failedCount = countRows(rows, 'failed');
  const changedCount = countRows(rows, 'changed');
  return (
    <>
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
