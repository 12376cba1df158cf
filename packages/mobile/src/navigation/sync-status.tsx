import { type ColorName, Icon, type IconName, MAX_BAR_FONT_SCALE, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../hooks/use-client';
import { getErrorText } from '../i18n/error-text';
import { isDisconnected } from '../session/is-disconnected';

interface SyncSummary {
  icon: IconName;
  color: ColorName;
  text: string;
  isProblem: boolean;
}

function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('navigation');
  const { status, unsentChangeCount, reignErrorCode } = useStore(useClient().sync.store);
  const statusText = t(`sync.${status}`);

  if (isDisconnected({ status })) {
    const text =
      unsentChangeCount > 0
        ? t('sync.unsentChanges', { status: statusText, count: unsentChangeCount })
        : t('sync.savedLocally', { status: statusText });
    const icon = status === 'offline' ? 'wifi-off' : 'cloud-off';
    return { icon, color: 'accent', text, isProblem: true };
  }
  if (reignErrorCode) {
    const text = t('sync.reignRefused', { reason: getErrorText(reignErrorCode) });
    return { icon: 'alert-circle', color: 'danger', text, isProblem: true };
  }
  return status === 'syncing'
    ? { icon: 'refresh-cw', color: 'mutedForeground', text: statusText, isProblem: false }
    : { icon: 'check-circle', color: 'success', text: statusText, isProblem: false };
}

/** The sidebar's line. It is always visible, and is announced only for a problem. */
export function SyncStatus() {
  const { icon, color, text, isProblem } = useSyncSummary();

  return (
    <View role={isProblem ? 'status' : undefined} className="flex-row gap-2.5 px-3.5">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color="mutedForeground" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** The strip above the tab bar. It is visible only for a problem. */
export function SyncBanner() {
  const { icon, color, text, isProblem } = useSyncSummary();
  if (!isProblem) return null;

  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 border-t border-divider bg-card px-4 py-1.5"
    >
      <Icon name={icon} size={13} color={color} />
      <Text
        variant="caption"
        color="mutedForeground"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
