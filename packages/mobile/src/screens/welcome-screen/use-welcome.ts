import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrackedAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-services';
import { showToast } from '../../stores/toast-store';

export function useWelcome() {
  const { t } = useTranslation('welcome');
  const app = useApp();
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const linkRequest = useTrackedAction();
  const appleSignIn = useTrackedAction();

  return {
    email,
    isLinkSent,
    linkRequest,
    appleSignIn,
    changeEmail(text: string) {
      setEmail(text);
      linkRequest.clearError();
    },
    showForm() {
      setIsLinkSent(false);
      linkRequest.clearError();
    },
    requestLink: () =>
      linkRequest.runAction(async () => {
        await app.requestSignInLink(email);
        if (isLinkSent) showToast(t('linkSent.resent'));
        setIsLinkSent(true);
      }),
    signInWithApple: () => appleSignIn.runAction(() => app.signInWithApple()),
  };
}

export type WelcomeModel = ReturnType<typeof useWelcome>;
