import type { SentenceRow } from '@regnal/core';
import { Button, NoticeBanner, Sheet, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SongHeader } from '../../components/song-header';
import { useNow } from '../../hooks/use-now';
import { formatDate } from '../../i18n/format';
import { canRevokeSentence, getSentenceStatus } from './sentence-status';
import { useIsSentencePending } from './use-is-sentence-pending';

interface SentenceDetailsSheetProps {
  sentence: SentenceRow;
  onRevoke(sentence: SentenceRow): void;
  onClose(): void;
}

export function SentenceDetailsSheet({ sentence, onRevoke, onClose }: SentenceDetailsSheetProps) {
  const { t } = useTranslation(['sentenceList', 'common']);
  const now = useNow();
  const isPending = useIsSentencePending(sentence);
  const status = getSentenceStatus(sentence);

  const events = [
    {
      label: t('details.sentencedAt', { number: sentence.reignNumber }),
      time: sentence.sentencedAt,
    },
    { label: t('details.sentInWarrantAt'), time: sentence.sentInWarrantAt },
    {
      label: t(`states.${sentence.state}`),
      time: sentence.state === 'awaiting' ? null : sentence.stateChangedAt,
    },
  ];

  return (
    <Sheet title={t(`states.${sentence.state}`)} onClose={onClose}>
      <SongHeader song={sentence} />
      <Text color="mutedForeground">{t(`explanations.${status}`)}</Text>
      <View className="border-b border-divider">
        {events.map(
          ({ label, time }) =>
            time !== null && (
              <View
                key={label}
                accessible
                className="flex-row flex-wrap justify-between gap-x-3 border-t border-divider py-2.5"
              >
                <Text variant="small">{label}</Text>
                <Text variant="small" color="mutedForeground">
                  {formatDate(time, now)}
                </Text>
              </View>
            ),
        )}
      </View>
      {isPending && status !== 'revocationPending' && (
        <NoticeBanner icon="clock" message={t('details.pending')} />
      )}
      <View className="mt-1 gap-2.5">
        {canRevokeSentence(sentence) && (
          <Button
            icon="rotate-ccw"
            label={t('revocation.label')}
            onPress={() => onRevoke(sentence)}
          />
        )}
        <Button variant="secondary" label={t('common:close')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
