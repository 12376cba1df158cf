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
  const model = useLinkEmailScreen();

  if (model.linkedEmail !== null) {
    return (
      <StatusView
        icon="check"
        iconColor="success"
        title={t('linked.title')}
        message={t('linked.message', { email: model.linkedEmail })}
      >
        <Button label={t('linked.done')} onPress={() => navigation.goBack()} />
      </StatusView>
    );
  }

  if (model.isSent) {
    return (
      <StatusView
        icon="mail"
        title={t('sent.title')}
        message={t('sent.message', { email: model.email.trim() })}
      >
        <Button variant="secondary" label={t('sent.edit')} onPress={model.editEmail} />
      </StatusView>
    );
  }

  return (
    <View className="gap-3">
      <Text color="mutedForeground" className="mb-2">
        {t('explanation')}{' '}
        {model.accountEmail !== null && t('currentEmail', { email: model.accountEmail })}
      </Text>
      <EmailField
        value={model.email}
        errorCode={model.errorCode}
        onChange={model.changeEmail}
        onSubmit={model.submitEmail}
      />
      <Button label={t('submit')} isLoading={model.isSubmitting} onPress={model.submitEmail} />
    </View>
  );
}
