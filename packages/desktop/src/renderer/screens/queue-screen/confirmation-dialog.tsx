import { listSelections, type QueueRow } from '@regnal/core/warrants';
import { Icon, NoticeBanner, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '../../components/dialog';
import { useBridge } from '../../hooks/use-bridge';
import { useSongText } from '../../hooks/use-song-text';
import { countUndecidedRows } from './row-counts';

export function ConfirmationDialog({ rows, onClose }: { rows: QueueRow[]; onClose(): void }) {
  const { t } = useTranslation('companion');
  const { getTitle, getDetails } = useSongText();
  const bridge = useBridge();
  const tracks = rows.flatMap(({ action }) => (action?.type === 'delete' ? action.track : []));
  const uploadedTracks = tracks.filter((track) => track.source !== 'catalog');
  const count = tracks.length;
  const undecidedCount = countUndecidedRows(rows);
  const absentCount = rows.length - count - undecidedCount;

  function executeWarrant() {
    onClose();
    void bridge.executeWarrant(listSelections(rows));
  }

  return (
    <Dialog
      title={
        count > 0
          ? t('confirmation.title', { count })
          : t('confirmation.absentTitle', { count: absentCount })
      }
      onClose={onClose}
      confirmButton={{
        variant: count > 0 ? 'danger' : 'primary',
        label: count > 0 ? t('confirmation.confirm', { count }) : t('confirmation.absentConfirm'),
        onPress: executeWarrant,
      }}
    >
      {count > 0 && <Text color="mutedForeground">{t('confirmation.message', { count })}</Text>}
      {absentCount > 0 && (
        <NoticeBanner
          icon="minus-circle"
          message={t('confirmation.absent', { count: absentCount })}
        />
      )}
      {undecidedCount > 0 && (
        <NoticeBanner
          icon="help-circle"
          message={t('confirmation.undecided', { count: undecidedCount })}
        />
      )}
      {uploadedTracks.length > 0 && (
        <View className="gap-2.5 rounded-md border border-accent-border bg-accent/5 p-3.5">
          <View className="flex-row items-center gap-2.5">
            <Icon name="upload-cloud" size={16} color="accent" />
            <Text variant="small" color="accent" className="flex-1">
              {t('confirmation.uploads', { count: uploadedTracks.length })}
            </Text>
          </View>
          {uploadedTracks.map((track) => (
            <View key={track.persistentId} className="pl-[26px]">
              <Text variant="smallStrong" numberOfLines={1} className="text-left">
                {getTitle(track)}
              </Text>
              <Text variant="caption" color="mutedForeground" numberOfLines={1}>
                {getDetails(track)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Dialog>
  );
}
