import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'app.hearthcut';

// Expo compiles this file but not the TypeScript it imports, so these repeat constants/theme.ts.
const GROUND_COLOR = '#151618';
const ACCENT_COLOR = '#f05e23';

// Build settings. The API's address, EXPO_PUBLIC_API_URL, is inlined by the bundler in index.tsx.
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const GOOGLE_SERVICES_FILE = process.env.GOOGLE_SERVICES_FILE;

const PERMISSION_TEXTS = {
  location:
    'Hearthcut uses your location to find stylists who come to your address. If you’re a stylist, it also shows your client that you’re on the way.',
  backgroundLocation:
    'Hearthcut shows your client where you are while you’re on the way to them, even when the app is closed. Sharing stops when you arrive.',
  photos: 'Hearthcut uses the photos you choose for your profile, portfolio or licence.',
  camera: 'Hearthcut uses the camera to take photos for your profile, portfolio or licence.',
  // Never shown, but App Store Connect requires it because expo-location links Core Motion.
  motion: 'Hearthcut doesn’t use your motion or fitness activity.',
};

/** Suffixes of Apple's `NSPrivacyCollectedDataType` values, by App Store category. */
const COLLECTED_DATA_TYPES = {
  financialInfo: ['PaymentInfo', 'OtherFinancialInfo', 'PurchaseHistory'],
  location: ['PreciseLocation'],
  contactInfo: ['Name', 'PhoneNumber', 'PhysicalAddress'],
  identifiers: ['UserID', 'DeviceID'],
  userContent: ['PhotosorVideos', 'EmailsOrTextMessages', 'OtherUserContent'],
};

/** Apple's reason codes for the restricted APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const NOTIFICATION_ICON = './assets/icons/notification-icon.png';
const PICKER_ACCENT = { light: ACCENT_COLOR, dark: ACCENT_COLOR };

const config: ExpoConfig = {
  name: 'Hearthcut',
  slug: 'hearthcut',
  description: 'Licensed hairstylists, at your door.',
  version,
  scheme: 'hearthcut',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: Object.values(COLLECTED_DATA_TYPES)
        .flat()
        .map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // Android receives pushes only through Firebase Cloud Messaging, which this file configures.
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // The offline cache holds addresses, which must not be restored onto another phone.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: GROUND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash-icon.png', imageWidth: 120, backgroundColor: GROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.backgroundLocation,
        locationAlwaysPermission: PERMISSION_TEXTS.backgroundLocation,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.photos,
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: PICKER_ACCENT },
          timePicker: { numbersSelectorColor: PICKER_ACCENT },
        },
      },
    ],
  ],
  // An iOS build links Google Maps only when it has a key, and otherwise draws Apple Maps.
  extra: { mapProvider: GOOGLE_MAPS_API_KEY ? 'google' : undefined },
  experiments: { reactCompiler: true },
};

/** Unless it writes a source map, as on Android, Hermes leaves its debug tables in the bundle. */
function withIosSourceMap(expoConfig: ExpoConfig): ExpoConfig {
  return withXcodeProject(expoConfig, (modConfig) => {
    const sourceMapPath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return modConfig;
  });
}

export default withIosSourceMap(config);
