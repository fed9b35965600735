import type { ExpoConfig } from 'expo/config';

const NAVY = '#0B1E3F';
const ORANGE = '#FF6B00';
const APPLICATION_ID = 'uz.mohirusta.app';
const CAMERA_PERMISSION_TEXT =
  'Kamera seriya raqamini skanerlash va o‘rnatilgan qurilmani suratga olish uchun kerak.';

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;
const iosFirebaseFile = process.env.GOOGLE_SERVICE_INFO_PLIST || undefined;

// Both plugins throw at prebuild without the platform's configuration file.
const firebasePlugins =
  androidFirebaseFile || iosFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Mohir Usta',
  slug: 'mohir-usta',
  scheme: 'mohirusta',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    infoPlist: { CFBundleDevelopmentRegion: 'uz', ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    // AsyncStorage holds the session token.
    allowBackup: false,
    // The template and libraries declare these. The camera needs WRITE_EXTERNAL_STORAGE on Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission:
          'Galereya o‘rnatish, buyurtma yoki xabarga surat biriktirish uchun kerak.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Joylashuv mijozgacha masofani ko‘rsatish va o‘rnatish joyini belgilash uchun kerak.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links CoreMotion, so App Store Connect rejects a build without this text.
        motionUsagePermission: 'Ilova harakat va jismoniy faollik ma’lumotlaridan foydalanmaydi.',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ORANGE, defaultChannel: 'default' },
    ],
    '@rnmapbox/maps',
    './plugins/withNavigationSchemes',
    // Firebase's Swift packages require dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ...firebasePlugins,
  ],
};

export default config;
