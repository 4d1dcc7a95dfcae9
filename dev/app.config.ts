import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Askling',
  slug: 'askling-dev',
  scheme: 'askling',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
