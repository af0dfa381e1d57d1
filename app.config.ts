import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.validay';
const BUILD_NUMBER = 1;

const PRIMARY_COLOR = '#5833BC';
const LIGHT_BACKGROUND_COLOR = '#FDFEFF';
const DARK_BACKGROUND_COLOR = '#11131C';

const ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
];

/** Declared by the project template or by a library, and not used. */
const BLOCKED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    // Firebase messaging and the install referrer, both dependencies of expo-notifications.
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    // ShortcutBadger, a dependency of expo-notifications.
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

/** The reason codes that React Native and the Expo modules declare in their own privacy manifests. */
const ACCESSED_API_REASONS = {
    NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const USAGE_DESCRIPTIONS = {
    NSCameraUsageDescription: 'Validay uses the camera to photograph your documents. It reads them on this phone.',
    NSFaceIDUsageDescription: 'Validay uses Face ID so that only you can open your documents.',
    NSLocalNetworkUsageDescription:
        'Validay uses your local network only to sync with a WebDAV server that you set up.',
    NSPhotoLibraryUsageDescription: 'Validay opens only the photos that you choose to add to a document.',
};

const config: ExpoConfig = {
    name: 'Validay',
    slug: 'validay',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './src/assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        infoPlist: USAGE_DESCRIPTIONS,
        entitlements: {
            'com.apple.developer.default-data-protection': 'NSFileProtectionComplete',
            'com.apple.developer.icloud-container-identifiers': [`iCloud.${APPLICATION_ID}`],
            'com.apple.developer.icloud-services': ['CloudKit'],
        },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
                NSPrivacyAccessedAPIType: category,
                NSPrivacyAccessedAPITypeReasons: reasons,
            })),
        },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './src/assets/adaptiveIcon.png',
            monochromeImage: './src/assets/monochromeIcon.png',
            backgroundColor: PRIMARY_COLOR,
        },
        permissions: ANDROID_PERMISSIONS,
        blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
        './plugins/withoutAndroidBackup',
        './plugins/withoutAndroidTelemetry',
        './plugins/withoutPushEntitlement',
        ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
        ['expo-image-picker', { microphonePermission: false }],
        ['expo-notifications', { icon: './src/assets/notificationIcon.png', color: PRIMARY_COLOR }],
        ['expo-secure-store', { configureAndroidBackup: false }],
        [
            'expo-splash-screen',
            {
                image: './src/assets/splashIcon.png',
                imageWidth: 160,
                backgroundColor: LIGHT_BACKGROUND_COLOR,
                dark: { image: './src/assets/splashIcon.png', backgroundColor: DARK_BACKGROUND_COLOR },
            },
        ],
        ['expo-sqlite', { useSQLCipher: true }],
    ],
};

export default config;
