import { Button, Card, NumberedSteps, Screen, SectionHeading, StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { DeviceList } from './device-list';
import { DownloadLinkCard } from './download-link-card';
import { PairingCodePanel } from './pairing-code-panel';
import { usePairingScreen } from './use-pairing-screen';

export function PairingScreen() {
  const { t } = useTranslation('pairing');

  return (
    <Screen header={<BackHeader title={t('title')} />} contentClassName="gap-6">
      <Card className="min-h-51 justify-center px-4">
        <PairingStatus />
      </Card>
      <View className="gap-3">
        <SectionHeading>{t('steps.heading')}</SectionHeading>
        <NumberedSteps
          steps={[t('steps.download'), t('steps.enterCode'), t('steps.executeWarrant')]}
        />
        <DownloadLinkCard />
      </View>
      <View className="gap-3">
        <SectionHeading>{t('devices.heading')}</SectionHeading>
        <DeviceList />
      </View>
    </Screen>
  );
}

function PairingStatus() {
  const { t } = useTranslation('pairing');
  const { isUnlocked, newDeviceName, requestUnlock, restartPairing } = usePairingScreen();

  if (!isUnlocked) {
    return (
      <StatusView icon="lock" title={t('locked.title')} message={t('locked.message')}>
        <Button variant="accent" label={t('locked.unlock')} onPress={requestUnlock} />
      </StatusView>
    );
  }

  if (newDeviceName !== null) {
    return (
      <StatusView
        icon="check"
        iconColor="success"
        title={t('paired.title', { name: newDeviceName })}
        message={t('paired.message')}
      >
        <Button variant="secondary" label={t('paired.pairAnother')} onPress={restartPairing} />
      </StatusView>
    );
  }

  return <PairingCodePanel />;
}
