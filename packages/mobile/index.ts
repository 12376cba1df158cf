import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { BuildSettings } from './app.config';
import { App } from './src/app';
import { createAndroidServices } from './src/services/android-services';
import { createIosServices } from './src/services/ios/ios-services';

const settings = Constants.expoConfig?.extra as BuildSettings;
const services =
  Platform.OS === 'ios' ? createIosServices(settings) : createAndroidServices(settings);

registerRootComponent(() => createElement(App, { services }));
