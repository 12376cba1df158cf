import type { ScanSummary } from '@regnal/core';
import { ErrorText, SettingsRow, Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRunAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { useNow } from '../../hooks/use-now';
import { getErrorText } from '../../i18n/error-text';
import { formatRelativeTime } from '../../i18n/format';

export function LibraryScanRow() {
  const { t } = useTranslation('settings');
  const { library } = useClient();
  const { scan, lastScan } = useStore(library.store);
  const runAction = useRunAction();
  const now = useNow();
  /** Set by a press, so that only a later scan counts as its result. */
  const [request, setRequest] = useState<{ previousScan: ScanSummary | null } | null>(null);

  function scanLibrary() {
    setRequest({ previousScan: lastScan });
    void runAction(() => library.scanLibrary());
  }

  function formatStatus(): string | undefined {
    if (scan.type !== 'scanning') {
      return lastScan ? formatRelativeTime(lastScan.completedAt, now) : undefined;
    }
    const { readCount, totalCount } = scan;
    return totalCount === null ? undefined : t('scan.progress', { readCount, totalCount });
  }

  function formatSummary({ songCount: count, addedCount, removedCount }: ScanSummary): string {
    return addedCount + removedCount === 0
      ? t('scan.unchanged', { count })
      : t('scan.changed', { count, addedCount, removedCount });
  }

  const hasResult = request !== null && scan.type === 'idle' && lastScan !== request.previousScan;

  return (
    <View>
      <SettingsRow
        icon="refresh-cw"
        label={t('scan.label')}
        value={formatStatus()}
        isLoading={scan.type === 'scanning'}
        onPress={scanLibrary}
      />
      {hasResult && lastScan && (
        <Text role="status" variant="small" color="success" className="pb-3.5 pl-12 pr-4">
          {formatSummary(lastScan)}
        </Text>
      )}
      {scan.type === 'failed' && (
        <ErrorText className="pb-3.5 pl-12 pr-4">{getErrorText(scan.errorCode)}</ErrorText>
      )}
    </View>
  );
}
