import { useState } from 'react';
import { useStore } from 'zustand';

import { useTrackedAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';

export function useLinkEmailScreen() {
  const { account } = useClient();
  const accountEmail = useStore(account.store, (state) => state.account.email);
  const [initialEmail] = useState(accountEmail);
  const [email, setEmail] = useState('');
  const [isSent, setIsSent] = useState(false);
  const { runAction, isRunning, errorCode, clearError } = useTrackedAction();

  function changeEmail(text: string) {
    setEmail(text);
    clearError();
  }

  function submitEmail() {
    if (isRunning) return;
    void runAction(async () => {
      await account.linkEmail(email);
      setIsSent(true);
    });
  }

  return {
    accountEmail,
    email,
    errorCode,
    linkedEmail: accountEmail === initialEmail ? null : accountEmail,
    isSent,
    isSubmitting: isRunning,
    changeEmail,
    submitEmail,
    editEmail: () => setIsSent(false),
  };
}
