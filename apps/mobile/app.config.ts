import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

import { expo } from './app.json';
import english from './config/en.json';

const BRAND = expo.android.adaptiveIcon.backgroundColor;

// Android's default of 6 MB would fill with saved places and care history.
const LOCAL_STORE_MB = '100';

// `false` removes a permission that the plugin would add by itself.
const PLUGINS: ExpoConfig['plugins'] = [
  'expo-router',
  '@rnmapbox/maps',
  '@react-native-community/datetimepicker',
  ['expo-localization', { supportedLocales: Object.keys(expo.locales) }],
  ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: BRAND }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: english.ios.NSPhotoLibraryUsageDescription,
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
];

function withLargerLocalStore(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      LOCAL_STORE_MB,
    );
    return mod;
  });
}

/** Reminders are local, so the app does not need Apple's push capability. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

export default function configurePhones({ config }: ConfigContext): ExpoConfig {
  const extra = { apiUrl: process.env.EXPO_PUBLIC_API_URL };
  return withoutRemotePush(withLargerLocalStore({ ...(config as ExpoConfig), plugins: PLUGINS, extra }));
}
