import type { SongIdentity } from '@regnal/core/songs';
import {
  listSelections,
  type MacTrack,
  type QueueRow,
  type TrackMatch,
} from '@regnal/core/warrants';
import { Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '../../components/dialog';
import { useBridge } from '../../hooks/use-bridge';
import { useSongText } from '../../hooks/use-song-text';
import { joinDetails } from '../../text-format';
import { TrackOption, TrackText } from './track-option';

interface TrackPickerDialogProps {
  row: QueueRow;
  match: Extract<TrackMatch, { type: 'ambiguous' }>;
  reservedTrackIds: Set<string>;
  onClose(): void;
}

export function TrackPickerDialog({
  row,
  match,
  reservedTrackIds,
  onClose,
}: TrackPickerDialogProps) {
  const { t } = useTranslation('companion', { keyPrefix: 'pick' });
  const { getTitle, getDetails } = useSongText();
  const bridge = useBridge();
  const { sentence } = row;
  const title = t(match.candidates.length > 0 ? 'title' : 'absentTitle');
  // Undefined: nothing is selected. Null: the song is already gone.
  const [persistentId, setPersistentId] = useState(listSelections([row])[0]?.persistentId);

  function describeSong(song: SongIdentity): string {
    const { trackNumber, discNumber } = song;
    return joinDetails([
      getDetails(song),
      discNumber > 1 && t('discNumber', { discNumber }),
      trackNumber > 0 && t('trackNumber', { trackNumber }),
    ]);
  }

  function describeOrigin(track: MacTrack): string {
    if (reservedTrackIds.has(track.persistentId)) return t('reserved');
    return joinDetails([
      t(`sources.${track.source}`),
      track.addedAt !== null && t('addedOn', { date: new Date(track.addedAt) }),
    ]);
  }

  function clearPick() {
    onClose();
    void bridge.clearPick(sentence.id);
  }

  function savePick() {
    if (persistentId === undefined) return;
    onClose();
    void bridge.pickTrack({ sentenceId: sentence.id, persistentId });
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      cancelButton={{ label: t('later'), onPress: clearPick }}
      confirmButton={{
        label: t('confirm'),
        isDisabled: persistentId === undefined,
        onPress: savePick,
      }}
    >
      <View className="border-l-2 border-danger pl-3">
        <TrackText
          title={getTitle(sentence)}
          details={[
            describeSong(sentence),
            t('banishedOn', { date: new Date(sentence.sentencedAt) }),
          ]}
        />
      </View>
      <Text variant="small" color="mutedForeground">
        {t(`reasons.${match.reason}`)}
      </Text>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {match.candidates.map((track) => (
          <TrackOption
            key={track.persistentId}
            title={getTitle(track)}
            details={[describeSong(track), describeOrigin(track)]}
            isSelected={persistentId === track.persistentId}
            isDisabled={reservedTrackIds.has(track.persistentId)}
            onSelect={() => setPersistentId(track.persistentId)}
          />
        ))}
        <TrackOption
          title={t('absent')}
          details={[t('absentDetail')]}
          isSelected={persistentId === null}
          onSelect={() => setPersistentId(null)}
        />
      </View>
    </Dialog>
  );
}
