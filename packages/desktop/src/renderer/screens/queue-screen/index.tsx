import { type CompanionState, getReservedTrackIds } from '@regnal/core/warrants';
import { useState } from 'react';
import { View } from 'react-native';

import { WindowFrame } from '../../components/window-frame';
import { ConfirmationDialog } from './confirmation-dialog';
import { ProgressFooter, ReviewFooter, SummaryFooter } from './queue-footer';
import { QueueHeader, SummaryHeader } from './queue-header';
import { QueueList } from './queue-list';
import { TrackPickerDialog } from './track-picker-dialog';

/** The review, the execution and the summary: one list, under different headers and footers. */
export function QueueScreen({ state }: { state: CompanionState }) {
  const { phase, rows } = state;
  const [isConfirming, setIsConfirming] = useState(false);
  const [pickSentenceId, setPickSentenceId] = useState<string | null>(null);
  const pickRow = rows.find((row) => row.sentence.id === pickSentenceId);

  return (
    <WindowFrame canUnpair={phase === 'review'}>
      <View className="flex-1 gap-3 px-8 pb-6 pt-2">
        {phase === 'finished' ? <SummaryHeader state={state} /> : <QueueHeader state={state} />}
        <QueueList rows={rows} isReviewing={phase === 'review'} onChoose={setPickSentenceId} />
      </View>
      {phase === 'review' && <ReviewFooter rows={rows} onExecute={() => setIsConfirming(true)} />}
      {phase === 'executing' && <ProgressFooter state={state} />}
      {phase === 'finished' && <SummaryFooter rows={rows} />}
      {isConfirming && <ConfirmationDialog rows={rows} onClose={() => setIsConfirming(false)} />}
      {pickRow?.match.type === 'ambiguous' && (
        <TrackPickerDialog
          row={pickRow}
          match={pickRow.match}
          reservedTrackIds={getReservedTrackIds(rows, pickRow.sentence.id)}
          onClose={() => setPickSentenceId(null)}
        />
      )}
    </WindowFrame>
  );
}
