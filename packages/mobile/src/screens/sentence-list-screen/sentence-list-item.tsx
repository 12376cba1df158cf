import type { FailedChange, SentenceRow } from '@regnal/core';
import { Button } from '@regnal/ui';
import { type Dispatch, memo, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailedChangeNotice } from '../../components/failed-change-notice';
import { useClient } from '../../hooks/use-client';
import { formatTitle } from '../../i18n/format';
import { RevocationSwipeable } from './revocation-swipeable';
import { canRevokeSentence } from './sentence-status';
import { SentenceSummary } from './sentence-summary';

interface SentenceListItemProps {
  sentence: SentenceRow;
  failedChange: FailedChange | undefined;
  now: number;
  isSwiped: boolean;
  setSwipedSentenceId: Dispatch<SetStateAction<string | null>>;
  onSelect(sentenceId: string): void;
  onRevoke(sentence: SentenceRow): void;
}

/**
 * An awaiting row is revoked by a swipe on a phone, and by a button in the web client. Rows of every
 * state have the same structure, so that the list recycles them when the tab changes.
 */
export const SentenceListItem = memo(function SentenceListItem({
  sentence,
  failedChange,
  now,
  isSwiped,
  setSwipedSentenceId,
  onSelect,
  onRevoke,
}: SentenceListItemProps) {
  const { t } = useTranslation('sentenceList', { keyPrefix: 'revocation' });
  const { clientType } = useClient();
  const isAwaiting = sentence.state === 'awaiting';
  const canRevoke = canRevokeSentence(sentence);

  function revokeSentence() {
    setSwipedSentenceId(null);
    onRevoke(sentence);
  }

  const summary = (
    <SentenceSummary
      sentence={sentence}
      now={now}
      isDisabled={isSwiped}
      onPress={() => onSelect(sentence.id)}
      onRevoke={canRevoke ? revokeSentence : undefined}
    />
  );

  return (
    <View>
      {clientType === 'phone' ? (
        <RevocationSwipeable
          isEnabled={canRevoke}
          isOpen={isSwiped}
          onOpen={() => setSwipedSentenceId(sentence.id)}
          onClose={() => setSwipedSentenceId((id) => (id === sentence.id ? null : id))}
          onRevoke={revokeSentence}
        >
          <View className={`px-gutter ${isSwiped ? 'bg-card' : 'bg-background'}`}>{summary}</View>
        </RevocationSwipeable>
      ) : (
        <View className="mx-3 flex-row items-center gap-5 rounded-md px-3 web:hover:bg-card">
          <View className="flex-1">{summary}</View>
          {isAwaiting && (
            <View className="hidden wide:flex">
              <Button
                variant="secondary"
                size="small"
                icon="rotate-ccw"
                iconColor={canRevoke ? 'success' : undefined}
                label={t('label')}
                aria-label={t('labelForSong', { title: formatTitle(sentence) })}
                isDisabled={!canRevoke}
                onPress={revokeSentence}
              />
            </View>
          )}
        </View>
      )}
      {failedChange && (
        <View className="px-gutter">
          <FailedChangeNotice change={failedChange} />
        </View>
      )}
    </View>
  );
});
