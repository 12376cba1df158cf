import type { AppErrorCode } from '@regnal/core';
import { ErrorText } from '@regnal/ui';

import { getErrorText } from '../i18n/error-text';

/** Shows the `errorCode` of `useTrackedAction` above its button. */
export function ActionError({ errorCode }: { errorCode: AppErrorCode | null }) {
  return (
    errorCode && <ErrorText className="justify-center py-1">{getErrorText(errorCode)}</ErrorText>
  );
}
