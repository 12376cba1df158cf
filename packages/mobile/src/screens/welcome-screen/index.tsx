import { Button, NoticeBanner, sizes, Text, useIsWide, Wordmark } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionError } from '../../components/action-error';
import { ArtworkWall } from './artwork-wall';
import { SignInForm } from './sign-in-form';
import { useWelcome } from './use-welcome';

const NARROW_PHONE_WIDTH = 360;

export function WelcomeScreen({ isSessionExpired }: { isSessionExpired: boolean }) {
  const { t } = useTranslation('welcome');
  const model = useWelcome();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_PHONE_WIDTH;

  return (
    <View role="main" className="flex-1 bg-background">
      {/* `automaticallyAdjustKeyboardInsets` works only on iOS. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={{ flex: 1 }}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, flexDirection: isWide ? 'row' : 'column' }}
        >
          <View className="flex-1" style={{ minHeight: insets.top + 32 }}>
            <ArtworkWall isWide={isWide} />
          </View>
          <View
            className={`px-gutter ${isWide ? 'w-[46%] min-w-form items-center justify-center py-10' : isNarrow ? '' : '-mt-6'}`}
            style={isWide ? undefined : { paddingBottom: Math.max(insets.bottom, sizes.gutter) }}
          >
            <View className="w-full gap-3 wide:max-w-96">
              <Wordmark />
              <Text
                role="heading"
                aria-level={1}
                variant="title"
                color="primary"
                style={isNarrow ? undefined : { fontSize: 34, lineHeight: 39 }}
              >
                {t(model.isLinkSent ? 'linkSent.title' : 'title')}
              </Text>
              <Text aria-live="polite" color="mutedForeground" className="mb-3">
                {model.isLinkSent
                  ? t('linkSent.message', { email: model.email.trim() })
                  : t('message')}
              </Text>
              {model.isLinkSent ? (
                <View className="gap-2.5">
                  <ActionError errorCode={model.linkRequest.errorCode} />
                  <Button
                    variant="secondary"
                    icon="mail"
                    label={t('linkSent.resend')}
                    isLoading={model.linkRequest.isRunning}
                    onPress={model.requestLink}
                  />
                  <Button
                    variant="text"
                    label={t('linkSent.changeEmail')}
                    onPress={model.showForm}
                  />
                </View>
              ) : (
                <>
                  {isSessionExpired && (
                    <NoticeBanner icon="clock" tone="accent" message={t('sessionExpired')} />
                  )}
                  <SignInForm model={model} />
                </>
              )}
              <Text variant="caption" color="mutedForeground" className="mt-1 text-center">
                {t('footnote')}
              </Text>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
