import type { AppErrorCode, FailedChange } from '@regnal/core';
import { Button, Icon, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRunAction } from '../hooks/use-action';
import { useClient } from '../hooks/use-client';
import { useRequireUnlock } from '../hooks/use-require-unlock';
import { getErrorText } from '../i18n/error-text';

/** Refusals that a retry would only repeat. */
const FINAL_ERROR_CODES: readonly AppErrorCode[] = ['sentence_struck', 'not_found'];

const PAID_FEATURES = {
  createSentence: 'sentence',
  createPardon: 'pardon',
  deletePardon: 'pardon',
  submitWarrant: 'warrant',
} as const;

interface FailedChangeNoticeProps {
  change: FailedChange;
  /** Names the songs. Omit it under a song's own row. */
  subject?: string;
}

export function FailedChangeNotice({ change, subject }: FailedChangeNoticeProps) {
  const { t } = useTranslation(['sentenceList', 'common']);
  const { sentences } = useClient();
  const runAction = useRunAction();
  const requireUnlock = useRequireUnlock();

  function retryChange() {
    const runRetry = () => runAction(() => sentences.retryChange(change.id));
    if (change.type === 'revokeSentence') void runRetry();
    else requireUnlock(PAID_FEATURES[change.type], runRetry);
  }

  return (
    <View className="mb-2 rounded-md border border-glass bg-overlay pl-3.5 pt-3">
      <View className="flex-row gap-2.5 pr-3.5">
        <View className="pt-0.5">
          <Icon name="alert-circle" size={16} color="danger" />
        </View>
        <View accessible role="alert" className="flex-1">
          <Text variant="smallStrong">{t(`failures.${change.type}`)}</Text>
          {subject !== undefined && (
            <Text variant="small" numberOfLines={1} className="text-left">
              {subject}
            </Text>
          )}
          <Text variant="small" color="mutedForeground">
            {getErrorText(change.errorCode)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end">
        <Button
          variant="text"
          size="small"
          label={t('failures.dismiss')}
          onPress={() => runAction(() => sentences.dismissChange(change.id))}
        />
        {!FINAL_ERROR_CODES.includes(change.errorCode) && (
          <Button variant="text" size="small" label={t('common:retry')} onPress={retryChange} />
        )}
      </View>
    </View>
  );
}
