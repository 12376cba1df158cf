import type { FailedChange, SentenceRow } from '@regnal/core';
import { sizes } from '@regnal/ui';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useNow } from '../../hooks/use-now';
import { ListNotices } from './list-notices';
import { SentenceListItem } from './sentence-list-item';
import { isSentenceChange } from './sentence-status';
import { useHasLayout } from './use-has-layout';

/** FlashList's default on a phone. In a browser it is twice this, which slows opening the list. */
const DRAW_DISTANCE = 250;

interface SentenceListProps {
  sentences: readonly SentenceRow[];
  /** Identifies the filter. When it changes, the list returns to its top and closes a swiped row. */
  filterKey: string;
  /** Scrolls with the rows. */
  header: ReactNode;
  onSelect(sentenceId: string): void;
  onRevoke(sentence: SentenceRow): void;
}

function indexByLibraryId(changes: readonly FailedChange[]): Map<string, FailedChange> {
  return new Map(changes.flatMap((change) => change.libraryIds.map((id) => [id, change])));
}

export function SentenceList({
  sentences,
  filterKey,
  header,
  onSelect,
  onRevoke,
}: SentenceListProps) {
  const hasLayout = useHasLayout();
  const now = useNow();
  const listRef = useRef<FlashListRef<SentenceRow>>(null);
  const [swipedSentenceId, setSwipedSentenceId] = useState<string | null>(null);
  const failedChanges = useStore(useClient().sentences.store, (state) => state.failedChanges);
  const failedChangesBySong = useMemo(
    () => indexByLibraryId(failedChanges.filter(isSentenceChange)),
    [failedChanges],
  );

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setSwipedSentenceId(null);
  }

  // In a browser, `keyboardDismissMode` would also blur the search field on `scrollToTop`.
  function handleDragStart() {
    Keyboard.dismiss();
    setSwipedSentenceId(null);
  }

  // If rows measure 0, FlashList renders every one of them to fill the viewport.
  if (!hasLayout) return null;

  return (
    <FlashList
      ref={listRef}
      data={sentences}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(sentence) => sentence.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: sizes.screenBottom }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleDragStart}
      ListHeaderComponent={
        <View className="px-gutter">
          {header}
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
