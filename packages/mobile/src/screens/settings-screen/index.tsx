import { RowGroup, Screen, ScreenHeader, SectionHeading, SettingsRow, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignOutDialog } from '../../components/sign-out-dialog';
import { DeleteAccountSheet } from './delete-account-sheet';
import { LibraryScanRow } from './library-scan-row';
import { UnlockCard } from './unlock-card';
import { useSettingsScreen } from './use-settings-screen';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const screen = useSettingsScreen();
  const { email, hasAppleSignIn } = screen.account;

  return (
    <Screen header={<ScreenHeader title={t('title')} />} hasBottomInset={false}>
      <View className="gap-5">
        <UnlockCard />

        <View className="gap-2">
          <SectionHeading>{t('library')}</SectionHeading>
          <RowGroup>
            <LibraryScanRow />
            <SettingsRow
              icon="slash"
              label={t('unplayableSongs')}
              onPress={screen.openUnplayableSongs}
            />
            <SettingsRow
              icon="monitor"
              label={t('pairing')}
              value={
                screen.deviceCount > 0 ? t('deviceCount', { count: screen.deviceCount }) : undefined
              }
              onPress={screen.openPairing}
            />
          </RowGroup>
        </View>

        <View className="gap-2">
          <SectionHeading>{t('account')}</SectionHeading>
          <RowGroup>
            {hasAppleSignIn && (
              <SettingsRow icon="mail" label={t('linkEmail')} onPress={screen.openLinkEmail} />
            )}
            <SettingsRow icon="shield" label={t('storedData')} onPress={screen.openStoredData} />
            <SettingsRow
              icon="download"
              label={t('export')}
              isLoading={screen.isExporting}
              onPress={screen.exportAccount}
            />
            <SettingsRow
              icon="log-out"
              label={t('signOut.label')}
              onPress={() => screen.setVisibleSheet('signOut')}
            />
            <SettingsRow
              icon="trash-2"
              label={t('deleteAccount.label')}
              isDestructive
              onPress={() => screen.setVisibleSheet('deleteAccount')}
            />
          </RowGroup>
        </View>

        <View className="gap-1 pb-2">
          <Text variant="caption" color="mutedForeground" className="text-center">
            {email === null ? t('signedInWithApple') : t('signedInAs', { email })}
          </Text>
          <Text variant="caption" color="mutedForeground" className="text-center">
            {t('privacyNote')}
          </Text>
        </View>
      </View>

      <SignOutDialog isVisible={screen.visibleSheet === 'signOut'} onDismiss={screen.closeSheet} />
      {screen.visibleSheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={screen.closeSheet} />
      )}
    </Screen>
  );
}
