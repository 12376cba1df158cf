import type { SentenceRow, SentenceState } from '@regnal/core';
import { searchSongs } from '@regnal/core/search';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRunAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { isDisconnected } from '../../session/is-disconnected';
import { showSnackbar } from '../../stores/snackbar-store';

function groupByState(sentences: readonly SentenceRow[]): Record<SentenceState, SentenceRow[]> {
  const groups: Record<SentenceState, SentenceRow[]> = { awaiting: [], struck: [], spared: [] };
  for (const sentence of sentences) groups[sentence.state].push(sentence);
  return groups;
}

interface SentenceListModel {
  isLoaded: boolean;
  /** Null while the search field is closed. */
  query: string | null;
  appliedQuery: string;
  selectedState: SentenceState;
  sentencesByState: Record<SentenceState, SentenceRow[]>;
  selectedSentence: SentenceRow | undefined;
  setQuery(query: string | null): void;
  setSelectedState(state: SentenceState): void;
  setSelectedSentenceId(sentenceId: string | null): void;
  revokeSentence(sentence: SentenceRow): void;
}

export function useSentenceListScreen(): SentenceListModel {
  const { t } = useTranslation('sentenceList');
  const client = useClient();
  const runAction = useRunAction();
  const isLoaded = useStore(client.sentences.store, (state) => state.isLoaded);
  const sentences = useStore(client.sentences.store, (state) => state.sentences);
  const [selectedState, setSelectedState] = useState<SentenceState>('awaiting');
  const [selectedSentenceId, setSelectedSentenceId] = useState<string | null>(null);
  const [query, setQuery] = useState<string | null>(null);

  // Not deferred: FlashList updates its layout during render, and crashes if React discards one.
  const appliedQuery = query?.trim() ?? '';
  const sentencesByState = useMemo(
    () => groupByState(searchSongs(sentences, appliedQuery)),
    [sentences, appliedQuery],
  );

  const revokeSentence = useCallback(
    (sentence: SentenceRow) => {
      setSelectedSentenceId(null);
      void runAction(async () => {
        await client.sentences.revokeSentence(sentence.id);
        const isQueued = isDisconnected(client.sync.store.getState());
        showSnackbar(t(isQueued ? 'revocation.queued' : 'revocation.requested'));
      });
    },
    [client, runAction, t],
  );

  return {
    isLoaded,
    query,
    appliedQuery,
    selectedState,
    sentencesByState,
    selectedSentence:
      selectedSentenceId === null
        ? undefined
        : sentences.find(({ id }) => id === selectedSentenceId),
    setQuery,
    setSelectedState,
    setSelectedSentenceId,
    revokeSentence,
  };
}
