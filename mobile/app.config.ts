import type { ExpoConfig } from 'expo/config';

const NAVY = '#16213E';

const config: ExpoConfig = {
  name: 'Tertius',
  slug: 'tertius',
  scheme: 'tertius',
  version: '1.0.0',
  description: 'Draft sermons in conversation, study the King James Bible, and preach offline.',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tertius', supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: 'app.tertius',
    // Sermons hold pastoral details, and the account is their backup.
    allowBackup: false,
    // Expo's template requests these. Import and export use system dialogs, which need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', lang: 'en', themeColor: NAVY, favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 140, backgroundColor: NAVY }],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
