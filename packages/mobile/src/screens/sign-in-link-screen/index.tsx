import { Button } from '@regnal/ui';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionError } from '../../components/action-error';
import { StatusScreen } from '../../components/status-screen';
import { useRunAction, useTrackedAction } from '../../hooks/use-action';
import { useApp, useServices } from '../../hooks/use-services';
import { buildAppSignInUrl } from '../../session/sign-in-url';
import { showSnackbar } from '../../stores/snackbar-store';

interface SignInLinkScreenProps {
  token: string;
  activateTab(): Promise<void>;
  onDismiss(): void;
}

/** Only the button consumes `token`, so a mail scanner that opens the link cannot. */
export function SignInLinkScreen({ token, activateTab, onDismiss }: SignInLinkScreenProps) {
  const { t } = useTranslation(['signInLink', 'common']);
  const app = useApp();
  const isWebClient = useServices().clientType === 'web';
  const isSignedIn = useStore(app.store, (session) => session.phase === 'signedIn');
  const runAction = useRunAction();
  const verification = useTrackedAction();
  const errorCode = token === '' ? 'link_invalid' : verification.errorCode;

  async function verifyLink() {
    await activateTab();
    await app.verifySignInLink(token);
    if (isSignedIn) showSnackbar(t('confirmed'));
    onDismiss();
  }

  if (errorCode === 'link_expired' || errorCode === 'link_invalid') {
    return (
      <StatusScreen
        icon="clock"
        title={t(`${errorCode}.title`)}
        message={t(`${errorCode}.message`)}
      >
        <Button label={t(isSignedIn ? 'backToApp' : 'requestNewLink')} onPress={onDismiss} />
      </StatusScreen>
    );
  }

  const signInLabel = t(isWebClient ? 'confirmInBrowser' : 'confirm');

  return (
    <StatusScreen
      icon="key"
      title={t('title')}
      message={t(isSignedIn ? 'signedInMessage' : 'message')}
    >
      <ActionError errorCode={errorCode} />
      <Button
        label={isSignedIn ? t('confirmSignedIn') : signInLabel}
        isLoading={verification.isRunning}
        onPress={() => verification.runAction(verifyLink)}
      />
      {isWebClient && (
        <Button
          variant="secondary"
          icon="smartphone"
          label={t('openInApp')}
          onPress={() => runAction(() => openURL(buildAppSignInUrl(token)))}
        />
      )}
      <Button variant="text" label={t('common:cancel')} onPress={onDismiss} />
    </StatusScreen>
  );
}
