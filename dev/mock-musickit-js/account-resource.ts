import type { AppleMusicResponse } from '@regnal/core/ports';

/** The one Apple Music route that only MusicKit JS clients call. */
export const ACCOUNT_PATH = '/v1/me/account?meta=subscription';

export function createAccountResponse(isSubscribed: boolean): AppleMusicResponse {
  return {
    status: 200,
    body: {
      data: [{ id: 'me', type: 'accounts', attributes: { restrictions: {} } }],
      meta: { subscription: { active: isSubscribed, storefront: 'us' } },
    },
  };
}
