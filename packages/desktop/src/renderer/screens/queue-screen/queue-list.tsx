import type { QueueRow } from '@regnal/core/warrants';
import { Card } from '@regnal/ui';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { QueueListRow, ROW_HEIGHT } from './queue-list-row';

interface QueueListProps {
  rows: QueueRow[];
  isReviewing: boolean;
  onChoose(sentenceId: string): void;
}

export function QueueList({ rows, isReviewing, onChoose }: QueueListProps) {
  const { t } = useTranslation('companion');
  const list = useRef<FlatList<QueueRow>>(null);
  const runningIndex = rows.findIndex((row) => row.status === 'running');

  useEffect(() => {
    if (runningIndex < 0) return;
    list.current?.scrollToIndex({ index: runningIndex, viewPosition: 0.5, animated: false });
  }, [runningIndex]);

  return (
    <Card className="shrink">
      <FlatList
        ref={list}
        role="region"
        aria-label={t('queue.listLabel')}
        tabIndex={0}
        data={rows}
        extraData={isReviewing}
        keyExtractor={(row) => row.sentence.id}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: ROW_HEIGHT * index })}
        renderItem={({ item, index }) => (
          <QueueListRow
            row={item}
            isFirst={index === 0}
            isReviewing={isReviewing}
            onChoose={() => onChoose(item.sentence.id)}
          />
        )}
      />
    </Card>
  );
}
