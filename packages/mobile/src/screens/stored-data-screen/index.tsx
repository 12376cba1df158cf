import { Icon, type IconName, RowGroup, Screen, SectionHeading, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '../../components/back-header';

const SECTIONS = [
  {
    headingKey: 'storedHeading',
    items: [
      { key: 'stored.account', icon: 'user' },
      { key: 'stored.reigns', icon: 'shuffle' },
      { key: 'stored.songs', icon: 'book-open' },
      { key: 'stored.devices', icon: 'monitor' },
      { key: 'stored.purchase', icon: 'unlock' },
    ],
  },
  {
    headingKey: 'notStoredHeading',
    items: [
      { key: 'notStored.library', icon: 'music' },
      { key: 'notStored.shareCards', icon: 'image' },
      { key: 'notStored.payment', icon: 'credit-card' },
    ],
  },
] as const satisfies { headingKey: string; items: { key: string; icon: IconName }[] }[];

export function StoredDataScreen() {
  const { t } = useTranslation('storedData');

  return (
    <Screen header={<BackHeader title={t('title')} />} contentClassName="gap-5">
      <View className="gap-1">
        <Text variant="bodyStrong" color="accent">
          {t('headline')}
        </Text>
        <Text color="mutedForeground">{t('introduction')}</Text>
      </View>
      {SECTIONS.map(({ headingKey, items }) => (
        <View key={headingKey} className="gap-2">
          <SectionHeading>{t(headingKey)}</SectionHeading>
          <RowGroup>
            {items.map(({ key, icon }) => (
              <View key={key} accessible className="flex-row gap-3 px-4 py-3.5">
                <Icon name={icon} />
                <View className="flex-1 gap-0.5">
                  <Text variant="bodyMedium">{t(`${key}.title`)}</Text>
                  <Text variant="small" color="mutedForeground">
                    {t(`${key}.message`)}
                  </Text>
                </View>
              </View>
            ))}
          </RowGroup>
        </View>
      ))}
      <Text variant="caption" color="mutedForeground" className="text-center">
        {t('closingNote')}
      </Text>
    </Screen>
  );
}
