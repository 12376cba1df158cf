import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/use-services';
import { ActionCard } from './action-card';
import { useCopyText } from './use-copy-text';

export function DownloadLinkCard() {
  const { t } = useTranslation('pairing', { keyPrefix: 'download' });
  const copyText = useCopyText();
  const downloadUrl = `${useServices().webAppUrl}/mac`;

  return (
    <ActionCard
      icon="download"
      title={t('title')}
      subtitle={downloadUrl.replace(/^https?:\/\//, '')}
      action={{
        text: t('copy'),
        label: t('copy'),
        color: 'foreground',
        onPress: () => copyText(downloadUrl, t('copied')),
      }}
    />
  );
}
