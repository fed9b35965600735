import type { ExpoConfig } from 'expo/config';

/** Expo has no entry-point flag, so this directory is a project root of its own. */
const config: ExpoConfig = {
  name: 'Mohir Usta',
  slug: 'mohir-usta',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', lang: 'uz' },
};

export default config;
