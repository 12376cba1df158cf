import { Screen, ScreenHeader, SectionHeading, sizes, Skeleton, StatGrid, Text } from '@regnal/ui';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { BanishedPercentCard } from './banished-percent-card';
import { PastReignRow } from './past-reign-row';
import { ReignProgressCard } from './reign-progress-card';
import { useStatsScreen } from './use-stats-screen';

export function StatsScreen() {
  const { t } = useTranslation('stats');
  const { now, records, counts, currentReign, pastReigns, daysSinceFirstReign } = useStatsScreen();

  const summary = (
    <View className="gap-3">
      <View className="gap-3 min-[1024px]:flex-row">
        <View className="min-[1024px]:flex-1">
          <BanishedPercentCard counts={counts} />
        </View>
        <View className="min-[1024px]:flex-1">
          <StatGrid
            stats={[
              { label: t('daysSinceFirstReign'), value: formatNumber(daysSinceFirstReign) },
              {
                label: t('currentReign'),
                value: currentReign ? formatNumber(currentReign.number) : '—',
              },
              { label: t('banishedCount'), value: formatNumber(counts.banishedCount) },
              { label: t('pardonedCount'), value: formatNumber(counts.pardonedCount) },
            ]}
          />
        </View>
      </View>
      {currentReign && <ReignProgressCard reign={currentReign} now={now} />}
      <SectionHeading className="mb-1 mt-2">{t('pastReigns.heading')}</SectionHeading>
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      isScrollable={!records.isLoaded}
      hasBottomInset={false}
    >
      {records.isLoaded ? (
        <FlashList
          data={pastReigns}
          keyExtractor={(reign) => String(reign.number)}
          renderItem={({ item: reign }) => <PastReignRow reign={reign} records={records} />}
          contentContainerStyle={{
            paddingHorizontal: sizes.gutter,
            paddingBottom: sizes.screenBottom,
          }}
          ListHeaderComponent={summary}
          ListEmptyComponent={
            <Text variant="small" color="mutedForeground" className="pt-1">
              {t('pastReigns.empty')}
            </Text>
          }
        />
      ) : (
        <Skeleton label={t('loading')}>
          <View className="h-34 rounded-card bg-card" />
          <View className="my-3 h-40 rounded-card bg-card" />
          <View className="h-15 rounded-card bg-card" />
        </Skeleton>
      )}
    </Screen>
  );
}
