import type { AppErrorCode } from '@regnal/core';

import { i18n } from '.';

/** A code that a newer server introduced gets the text of `unexpected`. */
export function getErrorText(errorCode: AppErrorCode): string {
  return i18n.t([errorCode, 'unexpected'], { ns: 'errors' });
}
