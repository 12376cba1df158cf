import { Button, type ButtonVariant, Sheet } from '@regnal/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTrackedAction } from '../hooks/use-action';
import { ActionError } from './action-error';

interface ConfirmationSheetProps {
  title: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  /** The sheet closes when it resolves, and shows the failure when it rejects. */
  onConfirm(): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

export function ConfirmationSheet({
  title,
  confirmLabel,
  confirmVariant = 'primary',
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const { runAction, isRunning, errorCode } = useTrackedAction();

  async function confirmAndClose() {
    await onConfirm();
    onClose();
  }

  // A running action cannot be cancelled, and its failure needs the sheet.
  function closeIfIdle() {
    if (!isRunning) onClose();
  }

  return (
    <Sheet title={title} onClose={closeIfIdle}>
      {children}
      <ActionError errorCode={errorCode} />
      <View className="mt-1 gap-2.5">
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          isLoading={isRunning}
          onPress={() => runAction(confirmAndClose)}
        />
        <Button variant="secondary" label={t('cancel')} isDisabled={isRunning} onPress={onClose} />
      </View>
    </Sheet>
  );
}
