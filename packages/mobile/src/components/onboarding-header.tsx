import { useNavigation } from '@react-navigation/native';
import { IconButton, useIsWide } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The tab bar is hidden before the first reign. This keeps sign-out and deletion reachable. */
export function OnboardingHeader() {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  if (useIsWide()) return null;

  return (
    <View className="-mr-3 items-end pt-2">
      <IconButton
        icon="settings"
        color="mutedForeground"
        label={t('routes.Settings')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      />
    </View>
  );
}
