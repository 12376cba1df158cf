import { Button, Text } from '@regnal/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBridge } from '../hooks/use-bridge';
import { useCommand } from '../hooks/use-command';
import { Dialog } from './dialog';

function UnpairButton() {
  const { t } = useTranslation('companion');
  const bridge = useBridge();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const [unpair, isUnpairing] = useCommand(() => bridge.unpair().then(closeDialog));

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t('unpair.action')}
        className="opacity-70"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('unpair.title')}
          onClose={closeDialog}
          actions={
            <>
              <Button
                variant="secondary"
                size="small"
                label={t('common.cancel')}
                onPress={closeDialog}
              />
              <Button
                size="small"
                label={t('unpair.confirm')}
                isLoading={isUnpairing}
                onPress={unpair}
              />
            </>
          }
        >
          <Text color="mutedForeground">{t('unpair.message')}</Text>
        </Dialog>
      )}
    </>
  );
}

interface WindowFrameProps {
  canUnpair?: boolean;
  children: ReactNode;
}

/** Leaves a strip at the top for the window's own buttons, by which the window is dragged. */
export function WindowFrame({ canUnpair = false, children }: WindowFrameProps) {
  return (
    <View role="main" className="flex-1 bg-background">
      <View className="h-12 flex-row items-center pr-4">
        <View className="h-full flex-1 [-webkit-app-region:drag]" />
        {canUnpair && <UnpairButton />}
      </View>
      {children}
    </View>
  );
}
