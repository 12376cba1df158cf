import type { FailedChange, SentenceRow } from '@regnal/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useNow } from '../../hooks/use-now';
import { ListNotices } from './list-notices';
import { isSentenceChange } from './sentence-status';
import { SentenceListItem } from './sentence-list-item';
import { useHasLayout } from './use-has-layout';

interface SentenceListProps {
  sentences: readonly SentenceRow[];
  /** The list returns to its top when `query` changes. */
  query: string;
  onSelect(sentenceId: string): void;
  onRevoke(sentence: SentenceRow): void;
}

function indexByLibraryId(changes: readonly FailedChange[]): Map<string, FailedChange> {
  return new Map(changes.flatMap((change) => change.libraryIds.map((id) => [id, change])));
}

export function SentenceList({ sentences, query, onSelect, onRevoke }: SentenceListProps) {
  const hasLayout = useHasLayout();
  const now = useNow();
  const listRef = useRef<FlashListRef<SentenceRow>>(null);
  const [swipedSentenceId, setSwipedSentenceId] = useState<string | null>(null);
  const failedChanges = useStore(useClient().sentences.store, (state) => state.failedChanges);
  const failedChangesBySong = useMemo(
    () => indexByLibraryId(failedChanges.filter(isSentenceChange)),
    [failedChanges],
  );

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  // If rows measure 0, FlashList renders every one of them to fill the viewport.
  if (!hasLayout) return null;

  return (
    <FlashList
      ref={listRef}
      data={sentences}
      keyExtractor={(sentence) => sentence.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedSentenceId(null)}
      ListHeaderComponent={
        <View className="px-gutter">
          <ListNotices visibleSentences={sentences} />
        </View>
      }
      renderItem={({ item: sentence }) => (
        <SentenceListItem
          sentence={sentence}
          failedChange={failedChangesBySong.get(sentence.libraryId)}
          now={now}
          isSwiped={sentence.id === swipedSentenceId}
          setSwipedSentenceId={setSwipedSentenceId}
          onSelect={onSelect}
          onRevoke={onRevoke}
        />
      )}
    />
  );
}
