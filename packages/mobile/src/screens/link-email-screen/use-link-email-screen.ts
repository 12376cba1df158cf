import type { AppErrorCode } from '@regnal/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useTrackedAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';

interface LinkEmailModel {
  accountEmail: string | null;
  email: string;
  errorCode: AppErrorCode | null;
  /** Set once the link in the email has been confirmed. */
  linkedEmail: string | null;
  isSent: boolean;
  isSubmitting: boolean;
  changeEmail(text: string): void;
  submitEmail(): void;
  editEmail(): void;
}

export function useLinkEmailScreen(): LinkEmailModel {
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
