import type { ExpoConfig } from 'expo/config';

const NAVY = '#16213E';

const config: ExpoConfig = {
  name: 'Tertius',
  slug: 'tertius',
  scheme: 'tertius',
  version: '1.0.0',
  description: 'Draft sermons in conversation, study the King James Bible, and preach offline.',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tertius', supportsTablet: true, usesAppleSignIn: true },
  android: { package: 'app.tertius' },
  web: { output: 'single', lang: 'en', themeColor: NAVY },
  plugins: ['expo-router', 'expo-font', 'expo-secure-store', 'expo-apple-authentication'],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
