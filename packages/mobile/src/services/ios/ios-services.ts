import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';

import type { BuildSettings } from '../../../app.config';
import { MUSIC_MODULE_NAME, type MusicModule } from '../../../modules/regnal-music';
import { STORE_MODULE_NAME, type StoreModule } from '../../../modules/regnal-store';
import type { AppServices } from '../app-services';
import { createPhoneServices } from '../phone-services';
import { appleSignIn } from './apple-sign-in';
import { AppleSignInButton } from './apple-sign-in-button';
import { createIosBilling } from './ios-billing';
import { createIosMusicPort } from './ios-music-port';

export function createIosServices({ apiUrl, webAppUrl, productId }: BuildSettings): AppServices {
  const musicModule = requireNativeModule<MusicModule>(MUSIC_MODULE_NAME);
  const storeModule = requireNativeModule<StoreModule>(STORE_MODULE_NAME);
  const phoneServices = createPhoneServices();
  const { clock, logError } = phoneServices;
  return {
    ...phoneServices,
    apiUrl,
    webAppUrl,
    createMusicPort: () =>
      createIosMusicPort({ musicModule, clock, logError, queueStorage: AsyncStorage }),
    findDeviceArtworkUri: (libraryId, pixelSize) => musicModule.saveArtwork(libraryId, pixelSize),
    billing: createIosBilling(storeModule, productId),
    appleSignIn,
    AppleSignInButton,
    PlayerHost: null,
  };
}
