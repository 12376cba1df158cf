import { IconButton } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { useOpenShareCard } from '../../hooks/use-open-share-card';

export function ShareReignButton({ reignNumber }: { reignNumber: number }) {
  const { t } = useTranslation('stats');
  const openShareCard = useOpenShareCard();

  return (
    <IconButton
      icon="share"
      iconSize={18}
      color="mutedForeground"
      label={t('shareReign', { number: reignNumber })}
      onPress={() => openShareCard(reignNumber)}
    />
  );
}
