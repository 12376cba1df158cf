import type { CompanionState } from '@regnal/core/warrants';
import type { TFunction } from 'i18next';

import { countRows } from './row-counts';

interface Heading {
  title: string;
  subtitle: string;
}

function getSummaryKey({ rows, isStopRequested }: CompanionState) {
  if (countRows(rows, 'deleted', 'not_found', 'not_awaiting') === rows.length) return 'complete';
  return isStopRequested ? 'stopped' : 'incomplete';
}

export function getHeading(state: CompanionState, t: TFunction<'companion'>): Heading {
  const { phase, rows } = state;
  if (phase === 'review') {
    const count = rows.length;
    return { title: t('queue.title', { count }), subtitle: t('queue.subtitle', { count }) };
  }
  if (phase === 'executing') {
    return { title: t('execution.title'), subtitle: t('execution.subtitle') };
  }
  // An interrupted row may have been deleted, so the count is not known yet.
  if (countRows(rows, 'interrupted') > 0) {
    return { title: t('summary.interruptedTitle'), subtitle: t('summary.interrupted') };
  }
  return {
    title: t('summary.title', { count: countRows(rows, 'deleted') }),
    subtitle: t(`summary.${getSummaryKey(state)}`),
  };
}
