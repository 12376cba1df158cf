import type { QueueRow } from '@regnal/core/warrants';
import { Pressable, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSongText } from '../../hooks/use-song-text';
import { getMatchBadge, getStatusBadge, RowBadge } from './row-badge';

export const ROW_HEIGHT = 62;

interface QueueListRowProps {
  row: QueueRow;
  isFirst: boolean;
  isReviewing: boolean;
  onChoose(): void;
}

export function QueueListRow({ row, isFirst, isReviewing, onChoose }: QueueListRowProps) {
  const { t } = useTranslation('companion');
  const { getTitle, getDetails } = useSongText();
  const title = getTitle(row.sentence);
  const badge = isReviewing ? getMatchBadge(row, t) : getStatusBadge(row, t);

  return (
    <View
      role="group"
      aria-label={title}
      className={`flex-row items-center gap-4 border-divider px-[18px] ${isFirst ? '' : 'border-t'}`}
      style={{ height: ROW_HEIGHT }}
    >
      <View className="flex-1">
        <Text variant="bodyMedium" numberOfLines={1} className="text-left">
          {title}
        </Text>
        <Text variant="caption" color="mutedForeground" numberOfLines={1}>
          {getDetails(row.sentence)}
        </Text>
      </View>
      {isReviewing && row.match.type === 'ambiguous' ? (
        <Pressable
          label={t('row.chooseLabel', { title, status: badge.text })}
          className="min-h-touch-target justify-center rounded-full"
          onPress={onChoose}
        >
          <View
            className={`rounded-full border px-3 py-1.5 ${row.action ? 'border-selected bg-overlay' : 'border-accent-border bg-accent/10'}`}
          >
            <RowBadge {...badge} />
          </View>
        </Pressable>
      ) : (
        <RowBadge {...badge} />
      )}
    </View>
  );
}
