import type { SentenceState } from '@regnal/core';
import { type IconName, StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { useClient } from '../../hooks/use-client';

const ICONS: Record<SentenceState, IconName> = {
  awaiting: 'feather',
  struck: 'scissors',
  spared: 'rotate-ccw',
};

export function EmptyState({ state, hasQuery }: { state: SentenceState; hasQuery: boolean }) {
  const { t } = useTranslation('sentenceList');
  const { clientType } = useClient();

  if (hasQuery) {
    return (
      <StatusView icon="search" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
    );
  }

  return (
    <StatusView
      icon={ICONS[state]}
      title={t(`empty.${state}.title`)}
      message={
        state === 'awaiting'
          ? t(`empty.createSentenceHint.${clientType}`)
          : t(`empty.${state}.message`)
      }
    />
  );
}
