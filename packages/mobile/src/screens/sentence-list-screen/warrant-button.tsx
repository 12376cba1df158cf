import { Button, type ButtonProps, NumberedSteps, Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '../../components/confirmation-sheet';
import { useRunAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { useRequireUnlock } from '../../hooks/use-require-unlock';
import { isDisconnected } from '../../session/is-disconnected';
import { showSnackbar } from '../../stores/snackbar-store';

export function WarrantButton({ size }: Pick<ButtonProps, 'size'>) {
  const { t } = useTranslation('sentenceList', { keyPrefix: 'warrant' });
  const { clientType, sentences, sync } = useClient();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();
  const count = useStore(sentences.store, (state) => state.unsentSentenceIds.length);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);

  async function submitWarrant() {
    await sentences.submitWarrant();
    showSnackbar(t(isDisconnected(sync.store.getState()) ? 'queued' : 'submitted'));
  }

  function submitOrExplainWarrant() {
    const hasEarlierWarrant = sentences.store
      .getState()
      .sentences.some((sentence) => sentence.sentInWarrantAt !== null);
    if (hasEarlierWarrant) void runAction(submitWarrant);
    else setIsExplanationVisible(true);
  }

  return (
    <>
      <Button
        icon="send"
        size={size}
        label={count > 0 ? t('submitWithCount', { count }) : t('submit')}
        isDisabled={count === 0}
        onPress={() => requireUnlock('warrant', submitOrExplainWarrant)}
      />
      {isExplanationVisible && (
        <ConfirmationSheet
          title={t('firstTitle')}
          confirmLabel={t('submit')}
          onConfirm={submitWarrant}
          onClose={() => setIsExplanationVisible(false)}
        >
          <Text color="mutedForeground">{t(`firstMessage.${clientType}`)}</Text>
          <NumberedSteps
            steps={[t('steps.send', { count }), t('steps.review'), t('steps.execute')]}
          />
        </ConfirmationSheet>
      )}
    </>
  );
}
