import { Button, NoticeBanner, Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBridge } from '../hooks/use-bridge';
import { useCommand } from '../hooks/use-command';
import { Dialog } from './dialog';

function UnpairDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('companion');
  const bridge = useBridge();
  const [hasFailed, setHasFailed] = useState(false);
  const [unpair, isUnpairing] = useCommand(async () => {
    setHasFailed(false);
    await bridge.unpair();
    const { phase } = await bridge.getState();
    setHasFailed(phase !== 'unpaired');
  });

  return (
    <Dialog
      title={t('unpair.title')}
      onClose={onClose}
      confirmButton={{ label: t('unpair.confirm'), isLoading: isUnpairing, onPress: unpair }}
    >
      <Text color="mutedForeground">{t('unpair.message')}</Text>
      {hasFailed && <NoticeBanner icon="alert-circle" tone="danger" message={t('unpair.failed')} />}
    </Dialog>
  );
}

export function UnpairButton() {
  const { t } = useTranslation('companion');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t('unpair.action')}
        className="opacity-70"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <UnpairDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
