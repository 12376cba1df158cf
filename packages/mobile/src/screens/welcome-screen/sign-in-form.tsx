import { Button, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionError } from '../../components/action-error';
import { EmailField } from '../../components/email-field';
import { useServices } from '../../hooks/use-services';
import type { WelcomeModel } from './use-welcome-screen';

export function SignInForm({ model }: { model: WelcomeModel }) {
  const { t } = useTranslation('welcome');
  const { appleSignIn, AppleSignInButton } = useServices();
  const { linkRequest } = model;

  return (
    <View className="gap-2.5">
      {appleSignIn && (
        <>
          {AppleSignInButton ? (
            <AppleSignInButton onPress={model.signInWithApple} />
          ) : (
            <Button
              label={t('signInWithApple')}
              isLoading={model.appleSignIn.isRunning}
              onPress={model.signInWithApple}
            />
          )}
          <ActionError errorCode={model.appleSignIn.errorCode} />
          <View className="flex-row items-center gap-3 py-0.5">
            <View className="h-px flex-1 bg-divider" />
            <Text variant="caption" color="mutedForeground">
              {t('or')}
            </Text>
            <View className="h-px flex-1 bg-divider" />
          </View>
        </>
      )}
      <EmailField
        value={model.email}
        errorCode={linkRequest.errorCode}
        onChange={model.changeEmail}
        onSubmit={model.requestLink}
      />
      <Button
        variant={appleSignIn ? 'secondary' : 'primary'}
        label={t('requestLink')}
        isLoading={linkRequest.isRunning}
        onPress={model.requestLink}
      />
    </View>
  );
}
