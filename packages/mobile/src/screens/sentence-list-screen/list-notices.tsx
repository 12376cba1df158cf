import { useNavigation } from '@react-navigation/native';
import type { FailedChange, SentenceRow } from '@regnal/core';
import { NoticeBanner } from '@regnal/ui';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FailedChangeNotice } from '../../components/failed-change-notice';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useClient, useIsUnlocked } from '../../hooks/use-client';
import { formatTitle } from '../../i18n/format';
import { ManualRemovalNotice } from './manual-removal-notice';
import { getSentenceStatus, isSentenceChange } from './sentence-status';

/** Everything that needs the listener's attention and has no row among `visibleSentences`. */
export function ListNotices({ visibleSentences }: { visibleSentences: readonly SentenceRow[] }) {
  const { t } = useTranslation('sentenceList');
  const { account, clientType, sentences } = useClient();
  const isUnlocked = useIsUnlocked();
  const failedChanges = useStore(sentences.store, (state) => state.failedChanges);
  const hasDevice = useStore(account.store, (state) => state.devices.length > 0);

  const hasVisibleRow = (change: FailedChange) =>
    isSentenceChange(change) &&
    visibleSentences.some(({ libraryId }) => change.libraryIds.includes(libraryId));
  const needsDevice =
    isUnlocked &&
    !hasDevice &&
    visibleSentences.some((sentence) => getSentenceStatus(sentence) === 'sent');

  return (
    <View>
      {clientType === 'web' && !isUnlocked && (
        <NoticeBanner icon="lock" tone="accent" className="mb-2" message={t('readOnly')} />
      )}
      {failedChanges
        .filter((change) => !hasVisibleRow(change))
        .map((change) => (
          <NamedFailureNotice key={change.id} change={change} />
        ))}
      <ManualRemovalNotice />
      {needsDevice && <PairingNotice />}
    </View>
  );
}

function NamedFailureNotice({ change }: { change: FailedChange }) {
  const { t } = useTranslation();
  const { library, sentences } = useClient();
  const { type, libraryIds } = change;

  const loadSubject = useCallback(async () => {
    if (type === 'submitWarrant') return t('songCount', { count: libraryIds.length });
    // A struck song has left the library, and a pardoned song has no sentence.
    const song =
      sentences.store.getState().sentences.find(({ libraryId }) => libraryId === libraryIds[0]) ??
      (await library.getSongs(libraryIds))[0];
    return song && formatTitle(song);
  }, [library, libraryIds, sentences, t, type]);
  const { result } = useAsyncValue(loadSubject);

  return (
    <FailedChangeNotice
      change={change}
      subject={result.status === 'loaded' ? result.value : undefined}
    />
  );
}

function PairingNotice() {
  const { t } = useTranslation('sentenceList', { keyPrefix: 'warrant' });
  const navigation = useNavigation();
  const { clientType } = useClient();

  return (
    <NoticeBanner
      icon="monitor"
      tone="accent"
      className="mb-2"
      message={t(`noDevice.${clientType}`)}
      action={
        clientType === 'phone'
          ? { label: t('openPairing'), onPress: () => navigation.navigate('Pairing') }
          : undefined
      }
    />
  );
}
