import { useRoute } from '@react-navigation/native';
import type { AppErrorCode } from '@regnal/core';
import { createShareCard, findReignSource, type ShareCard } from '@regnal/core/stats';
import { type RefObject, useState } from 'react';
import type { ViewInstance } from 'react-native';
import { useStore } from 'zustand';

import { useTrackedAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { useRequireUnlock } from '../../hooks/use-require-unlock';
import { useServices } from '../../hooks/use-services';
import { useSongRecords } from '../../hooks/use-song-records';
import type { RootScreenProps } from '../../navigation/routes';
import { captureCard } from './card-capture';

type SourceType = 'reign' | 'sentenceList';

interface ShareCardModel {
  card: ShareCard;
  isLoaded: boolean;
  isRedacted: boolean;
  isSharing: boolean;
  errorCode: AppErrorCode | null;
  reignNumber: number | undefined;
  reignNumbers: number[];
  sourceType: SourceType;
  setIsRedacted(isRedacted: boolean): void;
  setReignNumber(reignNumber: number): void;
  setSourceType(sourceType: SourceType): void;
  shareCard(): void;
}

export function useShareCardScreen(captureViewRef: RefObject<ViewInstance | null>): ShareCardModel {
  const requestedNumber = useRoute<RootScreenProps<'ShareCard'>['route']>().params?.reignNumber;
  const { sharing } = useServices();
  const reigns = useStore(useClient().reign.store);
  const records = useSongRecords();
  const requireUnlock = useRequireUnlock();
  const { runAction, isRunning, errorCode } = useTrackedAction();
  const [isRedacted, setIsRedacted] = useState(true);
  const [selectedNumber, setSelectedNumber] = useState(requestedNumber);
  const [sourceType, setSourceType] = useState<SourceType>(
    requestedNumber === undefined ? 'sentenceList' : 'reign',
  );

  const reignNumbers = [...reigns.pastReigns, ...(reigns.current ? [reigns.current] : [])].map(
    (reign) => reign.number,
  );
  // A URL can name a reign that this account does not have.
  const reignNumber =
    reignNumbers.find((number) => number === selectedNumber) ?? reignNumbers.at(-1);
  const reignSource =
    sourceType === 'reign' && reignNumber !== undefined
      ? findReignSource(reigns, reignNumber)
      : null;
  const card = createShareCard(reignSource ?? { type: 'sentenceList' }, records, { isRedacted });

  function shareCard() {
    requireUnlock('shareCard', () =>
      runAction(async () => sharing.shareImage(await captureCard(captureViewRef), card.fileName)),
    );
  }

  return {
    card,
    isLoaded: records.isLoaded,
    isRedacted,
    isSharing: isRunning,
    errorCode,
    reignNumber,
    reignNumbers,
    sourceType,
    setIsRedacted,
    setReignNumber: setSelectedNumber,
    setSourceType,
    shareCard,
  };
}
