import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Regnal',
  slug: 'regnal-dev',
  scheme: 'regnal',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: '../packages/mobile/assets/icon.png',
  web: { output: 'single' },
  // `npm run dev` sets DEV_PORT. A phone reads it from the manifest to find the other services.
  extra: { basePort: process.env.DEV_PORT },
} satisfies ExpoConfig;
