import './src/services/browser/disable-zod-jit';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import type { BuildSettings } from './app.config';
import { App } from './src/app';
import { createWebServices } from './src/services/web-services';

const { apiUrl } = Constants.expoConfig?.extra as BuildSettings;
const services = createWebServices({
  apiUrl,
  appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
});

registerRootComponent(() => createElement(App, { services }));
