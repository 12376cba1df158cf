import { Button, type ButtonProps, colors, Entrance, Text } from '@regnal/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

interface DialogProps {
  title: string;
  confirmButton: ButtonProps;
  /** Default: a Cancel button that calls `onClose`. */
  cancelButton?: ButtonProps;
  /** Called for Escape. */
  onClose(): void;
  children: ReactNode;
}

/** The title and the buttons stay in view while `children` scroll. */
export function Dialog({ title, confirmButton, cancelButton, onClose, children }: DialogProps) {
  const { t } = useTranslation('companion');
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <Entrance style={styles.backdrop}>
        <View className="w-full max-w-[480px] shrink rounded-sheet border border-selected bg-card">
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            color="primary"
            className="px-6 pb-2 pt-6"
          >
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <View className="flex-row justify-end gap-2.5 px-6 pb-6 pt-4">
            <Button
              variant="secondary"
              size="small"
              label={t('common.cancel')}
              onPress={onClose}
              {...cancelButton}
            />
            <Button size="small" {...confirmButton} />
          </View>
        </View>
      </Entrance>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 32,
    backgroundColor: colors.scrim,
  },
  content: { gap: 12, paddingHorizontal: 24, paddingVertical: 4 },
});
