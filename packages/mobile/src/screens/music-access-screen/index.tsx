import {
  Button,
  Card,
  Icon,
  NumberedSteps,
  Screen,
  sizes,
  StatusView,
  Text,
  useIsShort,
  useIsWide,
} from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionError } from '../../components/action-error';
import { OnboardingHeader } from '../../components/onboarding-header';
import { ReignHeader } from '../../components/reign-header';
import { SnackbarInset } from '../../components/snackbar-inset';
import { useMusicAccessScreen } from './use-music-access-screen';

const PERMISSIONS = [
  { name: 'read', icon: 'shuffle' },
  { name: 'write', icon: 'heart' },
  { name: 'noDeletion', icon: 'shield' },
] as const;

/** With a reign, it replaces the player, and the other tabs stay usable. */
export function MusicAccessScreen({ hasReign }: { hasReign: boolean }) {
  const { t } = useTranslation('musicAccess');
  const { status, hasSystemSettings, actions, runAction, isRunning, errorCode } =
    useMusicAccessScreen();
  const header = hasReign ? (
    <View className="wide:pt-6">
      <ReignHeader />
    </View>
  ) : (
    <OnboardingHeader />
  );
  const isWide = useIsWide();
  const isShort = useIsShort();
  const insets = useSafeAreaInsets();
  const bottomInset = hasReign ? 0 : insets.bottom;
  const headingLevel = hasReign ? 2 : 1;

  if (status === 'checking' || status === 'granted') {
    return (
      <Screen header={header} maxWidth={sizes.form} hasBottomInset={!hasReign}>
        <StatusView title={t('checking')} headingLevel={headingLevel} />
      </Screen>
    );
  }

  const textKey = status === 'denied' && !hasSystemSettings ? 'deniedInBrowser' : status;
  const buttons = (
    <View className="gap-2.5">
      <ActionError errorCode={errorCode} />
      {actions.map(({ label, run }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          isLoading={isRunning && index === actions.length - 1}
          onPress={() => runAction(run)}
        />
      ))}
    </View>
  );

  return (
    <Screen
      header={header}
      maxWidth={sizes.form}
      hasBottomInset={!hasReign}
      contentClassName="wide:justify-center"
      footer={
        !isWide && (
          <SnackbarInset bottomMargin={bottomInset + sizes.screenBottom}>{buttons}</SnackbarInset>
        )
      }
    >
      <View className="grow justify-center gap-2.5 pt-3 wide:grow-0 wide:pb-6">
        {!isShort && (
          <Card className="mb-3 size-20 items-center justify-center">
            <Icon name="music" size={32} color="accent" />
          </Card>
        )}
        <Text
          role="heading"
          aria-level={headingLevel}
          variant={isShort ? 'heading' : 'title'}
          color="primary"
        >
          {t(`${textKey}.title`)}
        </Text>
        <Text color="mutedForeground">
          {t(`${textKey}.message`)} {hasReign && status !== 'notDetermined' && t('progressKept')}
        </Text>
        <Card className="mt-3 gap-3.5 p-4">
          {textKey === 'notDetermined' ? (
            PERMISSIONS.map(({ name, icon }) => (
              <View key={name} className="flex-row items-center gap-3.5">
                <Icon name={icon} size={18} color="accent" />
                <Text className="flex-1">{t(`notDetermined.permissions.${name}`)}</Text>
              </View>
            ))
          ) : (
            <NumberedSteps steps={t(`${textKey}.steps`, { returnObjects: true })} />
          )}
        </Card>
      </View>
      {isWide && buttons}
    </Screen>
  );
}
