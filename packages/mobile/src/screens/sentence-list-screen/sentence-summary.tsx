import type { SentenceRow } from '@regnal/core';
import { Icon, Pressable, SongRow, Text, useHasLargeText, useIsWide } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatArtist, formatArtistAndAlbum, formatDate, formatTitle } from '../../i18n/format';
import { getSentenceStatus, STATUS_COLORS } from './sentence-status';
import { useIsSentencePending } from './use-is-sentence-pending';

interface SentenceSummaryProps {
  sentence: SentenceRow;
  now: number;
  isDisabled: boolean;
  onPress(): void;
  /** Offered to screen readers as an action on the row. */
  onRevoke: (() => void) | undefined;
}

export function SentenceSummary({
  sentence,
  now,
  isDisabled,
  onPress,
  onRevoke,
}: SentenceSummaryProps) {
  const { t } = useTranslation('sentenceList');
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const isPending = useIsSentencePending(sentence);

  const status = getSentenceStatus(sentence);
  const title = formatTitle(sentence);
  const subtitle = isWide ? formatArtistAndAlbum(sentence) : formatArtist(sentence);
  const date = formatDate(sentence.stateChangedAt, now);
  const labelParts = [title, subtitle, t(`states.${status}`), date];
  if (isPending) labelParts.push(t('marks.pending'));

  const statusAndDate = (
    <View className={hasLargeText ? 'flex-row flex-wrap gap-x-3 pb-3' : 'items-end'}>
      <View className="flex-row items-center gap-1.5">
        {isPending && <Icon name="clock" size={13} color="mutedForeground" />}
        <Text variant="caption" color={STATUS_COLORS[status]}>
          {t(`states.${status}`)}
        </Text>
      </View>
      <Text variant="caption" color="mutedForeground">
        {date}
      </Text>
    </View>
  );

  return (
    <Pressable
      label={labelParts.join(', ')}
      disabled={isDisabled}
      className="rounded-sm web:-outline-offset-2"
      accessibilityActions={onRevoke && [{ name: 'revoke', label: t('revocation.label') }]}
      onAccessibilityAction={onRevoke}
      onPress={onPress}
    >
      <SongRow
        title={title}
        subtitle={subtitle}
        artwork={{ url: sentence.artworkUrl, seed: sentence.libraryId }}
        trailing={!hasLargeText && statusAndDate}
      />
      {hasLargeText && statusAndDate}
    </Pressable>
  );
}
