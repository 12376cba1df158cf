import type { AppErrorCode } from '@regnal/core';
import { useCallback, useEffect, useState } from 'react';

import { useErrorClassifier } from './use-action';

export type AsyncResult<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; errorCode: AppErrorCode };

/**
 * Calls `load` on mounting, when it changes, and on `reload`. After a change of `load`, the previous
 * result stays until the new one arrives.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>): {
  result: AsyncResult<Value>;
  reload(): void;
} {
  const classifyError = useErrorClassifier();
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setResult({ status: 'loaded', value });
      },
      (error: unknown) => {
        const errorCode = classifyError(error);
        if (isCurrent) setResult({ status: 'failed', errorCode });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount, classifyError]);

  const reload = useCallback(() => {
    setResult({ status: 'loading' });
    setReloadCount((count) => count + 1);
  }, []);

  return { result, reload };
}
