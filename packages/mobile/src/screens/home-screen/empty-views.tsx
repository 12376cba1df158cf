import { useNavigation } from '@react-navigation/native';
import { Button, Screen, sizes, StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionError } from '../../components/action-error';
import { ReignHeader } from '../../components/reign-header';
import { ServerStateStatus } from '../../components/server-state-status';
import { useRunAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';

export function NoReignView() {
  const { t } = useTranslation('nowPlaying');
  const hasServerState = useStore(useClient().sync.store, (state) => state.hasServerState);

  return (
    <Screen hasBottomInset={false}>
      {hasServerState ? (
        <StatusView
          icon="smartphone"
          headingLevel={1}
          title={t('noReign.title')}
          message={t('noReign.message')}
        />
      ) : (
        <ServerStateStatus />
      )}
    </Screen>
  );
}

export function NoEligibleSongView() {
  const { t } = useTranslation('nowPlaying');
  const navigation = useNavigation();
  const { clientType, library } = useClient();
  const scan = useStore(library.store, (state) => state.scan);
  const runAction = useRunAction();

  return (
    <Screen header={<ReignHeader />} maxWidth={sizes.form} hasBottomInset={false}>
      <StatusView icon="disc" title={t('noSong.title')} message={t('noSong.message')}>
        <Button
          label={t('noSong.openRegister')}
          onPress={() => navigation.navigate('Tabs', { screen: 'SentenceList' })}
        />
        {clientType === 'phone' && (
          <Button
            variant="secondary"
            icon="refresh-cw"
            label={t('noSong.scanLibrary')}
            isLoading={scan.type === 'scanning'}
            onPress={() => runAction(() => library.scanLibrary())}
          />
        )}
        <ActionError errorCode={scan.type === 'failed' ? scan.errorCode : null} />
      </StatusView>
    </Screen>
  );
}
