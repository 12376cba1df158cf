import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TrackedAction, useTrackedAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-services';
import { showSnackbar } from '../../stores/snackbar-store';

export interface WelcomeModel {
  email: string;
  isLinkSent: boolean;
  linkRequest: TrackedAction;
  appleSignIn: TrackedAction;
  changeEmail(text: string): void;
  showForm(): void;
  requestLink(): Promise<void>;
  signInWithApple(): Promise<void>;
}

export function useWelcomeScreen(): WelcomeModel {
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
        if (isLinkSent) showSnackbar(t('linkSent.resent'));
        setIsLinkSent(true);
      }),
    signInWithApple: () => appleSignIn.runAction(() => app.signInWithApple()),
  };
}
