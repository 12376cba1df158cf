import { type CompanionState, getReservedTrackIds } from '@regnal/core/warrants';
import { Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MainRegion } from '../../components/main-region';
import { ConfirmationDialog } from './confirmation-dialog';
import { ProgressFooter, ReviewFooter, SummaryFooter } from './queue-footer';
import { getHeading } from './queue-heading';
import { QueueList } from './queue-list';
import { ReviewNotices, SummaryNotices } from './queue-notices';
import { TrackPickerDialog } from './track-picker-dialog';

/** The review, the execution and the summary: one list, under different headings and footers. */
export function QueueScreen({ state }: { state: CompanionState }) {
  const { t } = useTranslation('companion');
  const { phase, rows } = state;
  const heading = getHeading(state, t);
  const [isConfirming, setIsConfirming] = useState(false);
  const [pickSentenceId, setPickSentenceId] = useState<string | null>(null);
  const pickRow = rows.find((row) => row.sentence.id === pickSentenceId);

  return (
    <MainRegion label={heading.title}>
      <View className="flex-1 gap-3 px-8 pb-6 pt-2">
        <View className="pb-1">
          <Text role="heading" aria-level={1} variant="title" color="primary">
            {heading.title}
          </Text>
          <Text color="mutedForeground">{heading.subtitle}</Text>
        </View>
        {phase === 'review' && <ReviewNotices state={state} />}
        {phase === 'finished' && <SummaryNotices state={state} />}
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
    </MainRegion>
  );
}
