import { useNavigation } from '@react-navigation/native';
import { ScreenHeader } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

/** The header of a pushed screen. */
export function BackHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A web page that was opened by its URL has no previous screen.
  function goBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Tabs', { screen: 'NowPlaying' });
  }

  return <ScreenHeader title={title} back={{ label: t('back'), onPress: goBack }} />;
}
