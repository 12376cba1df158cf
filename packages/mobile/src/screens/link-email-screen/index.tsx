import { useNavigation } from '@react-navigation/native';
import { Button, Screen, sizes, StatusView, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { EmailField } from '../../components/email-field';
import { useLinkEmailScreen } from './use-link-email-screen';

export function LinkEmailScreen() {
  const { t } = useTranslation('linkEmail');
  return (
    <Screen header={<BackHeader title={t('title')} />} maxWidth={sizes.form}>
      <LinkEmailContent />
    </Screen>
  );
}

function LinkEmailContent() {
  const { t } = useTranslation('linkEmail');
  const navigation = useNavigation();
  const screen = useLinkEmailScreen();

  if (screen.linkedEmail !== null) {
    return (
      <StatusView
        icon="check"
        iconColor="success"
        title={t('linked.title')}
        message={t('linked.message', { email: screen.linkedEmail })}
      >
        <Button label={t('linked.done')} onPress={() => navigation.goBack()} />
      </StatusView>
    );
  }

  if (screen.isSent) {
    return (
      <StatusView
        icon="mail"
        title={t('sent.title')}
        message={t('sent.message', { email: screen.email.trim() })}
      >
        <Button variant="secondary" label={t('sent.edit')} onPress={screen.editEmail} />
      </StatusView>
    );
  }

  return (
    <View className="gap-3">
      <Text color="mutedForeground" className="mb-2">
        {t('explanation')}{' '}
        {screen.accountEmail !== null && t('currentEmail', { email: screen.accountEmail })}
      </Text>
      <EmailField
        value={screen.email}
        errorCode={screen.errorCode}
        onChange={screen.changeEmail}
        onSubmit={screen.submitEmail}
      />
      <Button label={t('submit')} isLoading={screen.isSubmitting} onPress={screen.submitEmail} />
    </View>
  );
}
