import { RowGroup, Screen, ScreenHeader, SectionHeading, SettingsRow, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignOutSheet } from '../../components/sign-out-sheet';
import { DeleteAccountSheet } from './delete-account-sheet';
import { LibraryScanRow } from './library-scan-row';
import { UnlockCard } from './unlock-card';
import { useSettingsScreen } from './use-settings-screen';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const model = useSettingsScreen();
  const { email, hasAppleSignIn } = model.account;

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
              onPress={model.openUnplayableSongs}
            />
            <SettingsRow
              icon="monitor"
              label={t('pairing')}
              value={
                model.deviceCount > 0 ? t('deviceCount', { count: model.deviceCount }) : undefined
              }
              onPress={model.openPairing}
            />
          </RowGroup>
        </View>

        <View className="gap-2">
          <SectionHeading>{t('account')}</SectionHeading>
          <RowGroup>
            {hasAppleSignIn && (
              <SettingsRow icon="mail" label={t('linkEmail')} onPress={model.openLinkEmail} />
            )}
            <SettingsRow icon="shield" label={t('storedData')} onPress={model.openStoredData} />
            <SettingsRow
              icon="download"
              label={t('export')}
              isLoading={model.isExporting}
              onPress={model.exportAccount}
            />
            <SettingsRow
              icon="log-out"
              label={t('signOut.label')}
              onPress={() => model.setVisibleSheet('signOut')}
            />
            <SettingsRow
              icon="trash-2"
              label={t('deleteAccount.label')}
              isDestructive
              onPress={() => model.setVisibleSheet('deleteAccount')}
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

      {model.visibleSheet === 'signOut' && <SignOutSheet onClose={model.closeSheet} />}
      {model.visibleSheet === 'deleteAccount' && <DeleteAccountSheet onClose={model.closeSheet} />}
    </Screen>
  );
}
