import type { AppServices } from '@regnal/mobile/src/services/app-services';
import { createPhoneServices } from '@regnal/mobile/src/services/phone-services';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { getCommandSocketUrl, getStackUrls, type StackUrls } from '../addresses';
import { DEFAULT_USER_TOKEN } from '../mock-apple-music';
import { DeviceSimulator } from './device-simulator';
import { connectToPanel } from './panel-connection';
import { loadSimulatorStore } from './simulator-state';

/** The services run on the computer that served the bundle. */
function readStackUrls(): StackUrls {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0];
  const basePort = Number(Constants.expoConfig?.extra?.basePort);
  if (!hostname || !basePort) {
    throw new Error('The manifest lacks hostUri or extra.basePort: start Expo with `npm run dev`');
  }
  return getStackUrls(hostname, basePort);
}

export async function createExpoGoServices(): Promise<AppServices> {
  const urls = readStackUrls();
  const phoneServices = createPhoneServices();
  const simulator = new DeviceSimulator({
    clientType: 'phone',
    urls,
    musicUserToken: DEFAULT_USER_TOKEN,
    platformDevice: phoneServices.device,
    store: await loadSimulatorStore(),
  });
  connectToPanel(simulator, getCommandSocketUrl(urls));
  return {
    ...phoneServices,
    ...simulator.createServices(),
    openSystemSettings: () => Linking.openURL(urls.musicUrl),
  };
}
