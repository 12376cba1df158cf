import type { QueueRow, RowStatus } from '@regnal/core/warrants';
import { type ColorName, Icon, type IconName, Pressable, Spinner, Text } from '@regnal/ui';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSongText } from '../../hooks/use-song-text';

export const ROW_HEIGHT = 62;

interface Badge {
  /** Null shows a spinner. */
  icon: IconName | null;
  color: ColorName;
  text: string;
}

const STATUS_STYLES: Record<RowStatus, Omit<Badge, 'text'>> = {
  idle: { icon: 'pause', color: 'mutedForeground' },
  waiting: { icon: 'clock', color: 'mutedForeground' },
  running: { icon: null, color: 'foreground' },
  deleted: { icon: 'check', color: 'success' },
  not_found: { icon: 'minus', color: 'mutedForeground' },
  failed: { icon: 'x', color: 'danger' },
  not_awaiting: { icon: 'shield', color: 'mutedForeground' },
  claimed_elsewhere: { icon: 'monitor', color: 'mutedForeground' },
  changed: { icon: 'alert-triangle', color: 'accent' },
  interrupted: { icon: 'alert-circle', color: 'danger' },
};

function getMatchBadge({ match, action }: QueueRow, t: TFunction<'companion'>): Badge {
  if (match.type === 'certain') {
    return { icon: 'music', color: 'mutedForeground', text: t('row.matched') };
  }
  if (match.type === 'absent') {
    return { icon: 'minus', color: 'mutedForeground', text: t('row.absent') };
  }
  if (action === null) {
    const text = t('row.choose', { count: match.candidates.length });
    return { icon: 'alert-triangle', color: 'danger', text };
  }
  return action.type === 'delete'
    ? { icon: 'check-circle', color: 'accent', text: t('row.picked') }
    : { icon: 'minus', color: 'accent', text: t('row.pickedAbsent') };
}

function getStatusBadge({ status, action }: QueueRow, t: TFunction<'companion'>): Badge {
  return status === 'idle' && action === null
    ? { icon: 'alert-triangle', color: 'danger', text: t('row.undecided') }
    : { ...STATUS_STYLES[status], text: t(`row.${status}`) };
}

function BadgeView({ icon, color, text }: Badge) {
  return (
    <View className="flex-row items-center gap-2">
      {icon ? <Icon name={icon} size={15} color={color} /> : <Spinner color={color} />}
      <Text variant="small" color={color}>
        {text}
      </Text>
    </View>
  );
}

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
          className="min-h-touch-target justify-center rounded-sm"
          onPress={onChoose}
        >
          <BadgeView {...badge} />
        </Pressable>
      ) : (
        <BadgeView {...badge} />
      )}
    </View>
  );
}
