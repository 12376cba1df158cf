import { NoticeBanner, sizes, Text, useIsNarrow, useIsWide, Wordmark } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkGrid } from './artwork-grid';
import { LinkSentActions } from './link-sent-actions';
import { SignInForm } from './sign-in-form';
import { useWelcomeScreen } from './use-welcome-screen';

const WIDE_COLUMN_CLASS_NAME = 'w-[46%] min-w-form items-center justify-center py-10';

export function WelcomeScreen({ isSessionExpired }: { isSessionExpired: boolean }) {
  const { t } = useTranslation('welcome');
  const model = useWelcomeScreen();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const phoneColumnClassName = isNarrow ? '' : '-mt-6';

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
            <ArtworkGrid isWide={isWide} />
          </View>
          <View
            className={`px-gutter ${isWide ? WIDE_COLUMN_CLASS_NAME : phoneColumnClassName}`}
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
                <LinkSentActions model={model} />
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
