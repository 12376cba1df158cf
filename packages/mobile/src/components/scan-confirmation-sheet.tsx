import { Button, Sheet, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRunAction } from '../hooks/use-action';
import { useClient } from '../hooks/use-client';

/** Asks before a scan that lost much of the library is applied. Dismissing it changes nothing. */
export function ScanConfirmationSheet() {
  const { t } = useTranslation(['navigation', 'common']);
  const { library } = useClient();
  const runAction = useRunAction();
  const scan = useStore(library.store, (state) =>
    state.scan.type === 'needsConfirmation' ? state.scan : null,
  );
  if (!scan) return null;

  const resolveConfirmation = (isAccepted: boolean) =>
    runAction(() => library.resolveScanConfirmation(isAccepted));

  return (
    <Sheet title={t('scanConfirmation.title')} onClose={() => resolveConfirmation(false)}>
      <Text>
        {t('scanConfirmation.message', {
          found: t('common:songCount', { count: scan.foundCount }),
          previous: scan.previousCount,
        })}
      </Text>
      <Text color="mutedForeground">{t('scanConfirmation.consequence')}</Text>
      <View className="mt-1 gap-2.5">
        <Button label={t('scanConfirmation.reject')} onPress={() => resolveConfirmation(false)} />
        <Button
          variant="secondary"
          label={t('scanConfirmation.accept')}
          onPress={() => resolveConfirmation(true)}
        />
      </View>
    </Sheet>
  );
}
