import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'com.askling.app';
const BRAND_GREEN = '#047857';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Askling uses the camera to photograph a homework question.',
    NSPhotoLibraryUsageDescription:
      'Askling opens your photos so that you can pick a picture of a homework question.',
    NSMicrophoneUsageDescription:
      'Askling uses the microphone so that you can say a question or an answer instead of typing it.',
    NSSpeechRecognitionUsageDescription:
      'Askling turns what you say into text, which you can check before sending it to the tutor.',
  },
  // A child or a parent may read these, so they address nobody.
  uk: {
    NSCameraUsageDescription: 'Камера потрібна, щоб сфотографувати домашнє завдання.',
    NSPhotoLibraryUsageDescription:
      'Доступ до фото потрібен, щоб вибрати знімок домашнього завдання.',
    NSMicrophoneUsageDescription:
      'Мікрофон потрібен, щоб продиктувати запитання чи відповідь, а не набирати їх.',
    NSSpeechRecognitionUsageDescription:
      'Askling перетворює сказане на текст, який можна перевірити перед надсиланням.',
  },
};

// Libraries and the project template ask for these, for features that the app doesn't use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Counts on the app's icon, one launcher at a time.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** A child can always type, so Google Play must not hide the app from a tablet that lacks these. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    project.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus', 'microphone'].map(
      (name) => ({ $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' } })
    );
    return project;
  });

// The address is fixed at build time, and a phone's release build refuses plain HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the backend's HTTPS address. See docs/phones.md.");
}

const facebookAppId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID;

const config: ExpoConfig = {
  name: 'Askling',
  slug: 'askling',
  platforms: ['ios', 'android'],
  scheme: facebookAppId ? ['askling', `fb${facebookAppId}`] : 'askling',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, uk: { ios: PERMISSION_TEXTS.uk } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Saved chats and drafts must not be copied to the device owner's Google account.
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-web-browser',
    // Its `microphonePermission: false` would block the microphone for dictation too.
    'expo-image-picker',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        androidSpeechServicePackages: [
          'com.google.android.googlequicksearchbox',
          'com.google.android.tts',
        ],
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_GREEN, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
  ],
};

export default withOptionalHardware(config);
