import type { SentenceState } from '@regnal/core';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
  sizes,
  Skeleton,
  SongRowShapes,
  useHasLargeText,
  useIsShort,
  useIsWide,
} from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SnackbarInset } from '../../components/snackbar-inset';
import { useOpenShareCard } from '../../hooks/use-open-share-card';
import { EmptyState } from './empty-state';
import { ListNotices } from './list-notices';
import { SearchBar } from './search-bar';
import { SentenceDetailsSheet } from './sentence-details-sheet';
import { SentenceList } from './sentence-list';
import { useSentenceListScreen } from './use-sentence-list-screen';
import { WarrantButton } from './warrant-button';

const STATES: readonly SentenceState[] = ['awaiting', 'struck', 'spared'];

export function SentenceListScreen() {
  const { t } = useTranslation('sentenceList');
  const openShareCard = useOpenShareCard();
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  const isWide = useIsWide();
  const model = useSentenceListScreen();
  const { query, selectedState, sentencesByState } = model;
  const sentences = sentencesByState[selectedState];
  const hasRows = sentences.length > 0;
  // A warrant takes every unsent row, so its button is absent while a search can hide some.
  const hasWarrantButton = selectedState === 'awaiting' && hasRows && query === null;

  if (!model.isLoaded) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />} hasBottomInset={false}>
        <Skeleton label={t('loading')}>
          <View className="mb-2.5 h-touch-target rounded-md bg-card" />
          <SongRowShapes />
        </Skeleton>
      </Screen>
    );
  }

  const titleBar =
    query === null ? (
      <ScreenHeader
        title={t('title')}
        actions={
          <>
            {hasWarrantButton && isWide && <WarrantButton size="small" />}
            <IconButton
              icon="search"
              variant="filled"
              label={t('search.open')}
              onPress={() => model.setQuery('')}
            />
            <IconButton
              icon="share"
              variant="filled"
              label={t('share')}
              onPress={() => openShareCard()}
            />
          </>
        }
      />
    ) : (
      <SearchBar query={query} onChange={model.setQuery} />
    );

  return (
    <Screen
      isScrollable={!hasRows}
      hasBottomInset={false}
      header={
        <View className="pb-2.5">
          {titleBar}
          <SegmentedControl
            label={t('tabsLabel')}
            options={STATES.map((state) => ({
              value: state,
              label: t('tab', {
                state: t(`states.${state}`),
                count: sentencesByState[state].length,
              }),
            }))}
            value={selectedState}
            onChange={model.setSelectedState}
          />
        </View>
      }
      footer={
        hasWarrantButton &&
        !isWide &&
        !hasLargeText && (
          <SnackbarInset bottomMargin={sizes.screenBottom}>
            <WarrantButton size={isShort ? 'small' : 'regular'} />
          </SnackbarInset>
        )
      }
    >
      {hasRows ? (
        <SentenceList
          sentences={sentences}
          filterKey={`${selectedState}:${model.appliedQuery}`}
          header={
            hasWarrantButton &&
            !isWide &&
            hasLargeText && (
              <View className="pb-3">
                <WarrantButton size="small" />
              </View>
            )
          }
          onSelect={model.setSelectedSentenceId}
          onRevoke={model.revokeSentence}
        />
      ) : (
        <>
          <ListNotices visibleSentences={sentences} />
          <EmptyState state={selectedState} hasQuery={model.appliedQuery !== ''} />
        </>
      )}
      {model.selectedSentence && (
        <SentenceDetailsSheet
          sentence={model.selectedSentence}
          onRevoke={model.revokeSentence}
          onClose={() => model.setSelectedSentenceId(null)}
        />
      )}
    </Screen>
  );
}
