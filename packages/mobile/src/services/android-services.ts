import type { BuildSettings } from '../../app.config';
import type { AppServices } from './app-services';
import { createPhoneServices } from './phone-services';
import { createWebViewPlayer } from './webview-player';

/** Android has no purchase and no Sign in with Apple. It uses the account's unlock. */
export function createAndroidServices({ apiUrl, webAppUrl }: BuildSettings): AppServices {
  const phoneServices = createPhoneServices();
  const { clock, logError } = phoneServices;
  return {
    ...phoneServices,
    ...createWebViewPlayer({ webAppUrl, clock, logError }),
    apiUrl,
    webAppUrl,
    billing: null,
    appleSignIn: null,
    AppleSignInButton: null,
  };
}
