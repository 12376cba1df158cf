import { useNavigation } from '@react-navigation/native';
import { ScreenHeader } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

/** The header of a pushed screen. */
export function BackHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader title={title} back={{ label: t('back'), onPress: () => navigation.goBack() }} />
  );
}
