import type { QueueRow, RowStatus } from '@regnal/core/warrants';
import { type ColorName, Icon, type IconName, Spinner, Text } from '@regnal/ui';
import type { TFunction } from 'i18next';
import { View } from 'react-native';

interface Badge {
  /** Null shows a spinner. */
  icon: IconName | null;
  color: ColorName;
  text: string;
}

const STATUS_STYLES: Record<RowStatus, Omit<Badge, 'text'>> = {
  idle: { icon: 'circle', color: 'mutedForeground' },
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

export function getMatchBadge({ match, action }: QueueRow, t: TFunction<'companion'>): Badge {
  if (match.type === 'certain') {
    return { icon: 'music', color: 'mutedForeground', text: t('row.matched') };
  }
  if (match.type === 'absent') {
    return { icon: 'minus', color: 'mutedForeground', text: t('row.absent') };
  }
  if (action === null) {
    const text = t('row.choose', { count: match.candidates.length });
    return { icon: 'help-circle', color: 'accent', text };
  }
  return action.type === 'delete'
    ? { icon: 'check-circle', color: 'foreground', text: t('row.picked') }
    : { icon: 'minus', color: 'foreground', text: t('row.pickedAbsent') };
}

export function getStatusBadge({ status, action }: QueueRow, t: TFunction<'companion'>): Badge {
  if (status === 'idle' && action === null) {
    return { icon: 'help-circle', color: 'accent', text: t('row.undecided') };
  }
  const isReportingAbsence = status === 'running' && action?.type === 'report_absent';
  return {
    ...STATUS_STYLES[status],
    text: isReportingAbsence ? t('row.runningAbsent') : t(`row.${status}`),
  };
}

export function RowBadge({ icon, color, text }: Badge) {
  return (
    <View className="flex-row items-center gap-2">
      {icon ? <Icon name={icon} size={15} color={color} /> : <Spinner color={color} />}
      <Text variant="small" color={color}>
        {text}
      </Text>
    </View>
  );
}
