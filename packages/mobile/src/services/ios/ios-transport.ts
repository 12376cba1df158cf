import type { AppleMusicRequest, AppleMusicResponse } from '@regnal/core';

import type { MusicModule } from '../../../modules/regnal-music';
import { mapNativeError } from './native-error';

export async function sendRequest(
  musicModule: MusicModule,
  { method, path, body }: AppleMusicRequest,
): Promise<AppleMusicResponse> {
  // Before iOS 17, `URL(string:)` refuses the brackets of a query such as `fields[songs]`.
  const encodedPath = path.replace(/[[\]]/g, encodeURIComponent);
  const response = await mapNativeError(
    musicModule.sendRequest(method, encodedPath, body === undefined ? null : JSON.stringify(body)),
    'network_unavailable',
  );
  return { status: response.status, body: parseBody(response.body) };
}

/** Returns null for an empty body, and for the HTML of a gateway's error page. */
function parseBody(text: string): unknown {
  return text.trimStart().startsWith('{') ? JSON.parse(text) : null;
}
