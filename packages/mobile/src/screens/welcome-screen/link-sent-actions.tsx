import { Button } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionError } from '../../components/action-error';
import type { WelcomeModel } from './use-welcome-screen';

export function LinkSentActions({ model }: { model: WelcomeModel }) {
  const { t } = useTranslation('welcome', { keyPrefix: 'linkSent' });

  return (
    <View className="gap-2.5">
      <ActionError errorCode={model.linkRequest.errorCode} />
      <Button
        variant="secondary"
        icon="mail"
        label={t('resend')}
        isLoading={model.linkRequest.isRunning}
        onPress={model.requestLink}
      />
      <Button variant="text" label={t('changeEmail')} onPress={model.showForm} />
    </View>
  );
}
