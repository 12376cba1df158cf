import { type AppErrorCode, getErrorCode } from '@regnal/core';
import { useCallback, useState } from 'react';

import { getErrorText } from '../i18n/error-text';
import { showSnackbar } from '../stores/snackbar-store';
import { useServices } from './use-services';

type Action = () => Promise<unknown>;

/** Returns a function that gives the code of `error`, and logs it if it has no specific code. */
export function useErrorClassifier(): (error: unknown) => AppErrorCode {
  const services = useServices();
  return useCallback(
    (error) => {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unexpected') services.logError(error);
      return errorCode;
    },
    [services],
  );
}

/** Returns a function that starts `action` synchronously and shows its failure as a snackbar. */
export function useRunAction(): (action: Action) => Promise<void> {
  const classifyError = useErrorClassifier();
  return useCallback(
    async (action) => {
      try {
        await action();
      } catch (error) {
        showSnackbar(getErrorText(classifyError(error)));
      }
    },
    [classifyError],
  );
}

export interface TrackedAction {
  runAction(action: Action): Promise<void>;
  isRunning: boolean;
  /** The failure of the last run. The caller shows it. */
  errorCode: AppErrorCode | null;
  clearError(): void;
}

/** For a form or a sheet that shows progress and failure beside its button. */
export function useTrackedAction(): TrackedAction {
  const classifyError = useErrorClassifier();
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  const runAction = useCallback(
    async (action: Action) => {
      setIsRunning(true);
      setErrorCode(null);
      try {
        await action();
      } catch (error) {
        setErrorCode(classifyError(error));
      } finally {
        setIsRunning(false);
      }
    },
    [classifyError],
  );
  const clearError = useCallback(() => setErrorCode(null), []);

  return { runAction, isRunning, errorCode, clearError };
}
