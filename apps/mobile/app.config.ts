import type { ExpoConfig } from 'expo/config';

const CANVAS = '#080D14';
const APP_ID = 'com.stowgate.app';

const config: ExpoConfig = {
    name: 'Stowgate',
    slug: 'stowgate',
    scheme: 'stowgate',
    version: '1.0.0',
    icon: './assets/icon.png',
    userInterfaceStyle: 'dark',
    backgroundColor: CANVAS,
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
        package: APP_ID,
        // A backup would carry company files and this device's fingerprint to another phone.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: '#16304F',
        },
        // Expo's template and some libraries ask for these. Files and photos come through the system's pickers.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.CAMERA',
            'android.permission.READ_MEDIA_IMAGES',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.VIBRATE',
            'com.google.android.c2dm.permission.RECEIVE',
            'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        ],
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: CANVAS },
    plugins: [
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: CANVAS }],
        './plugins/withoutPush.cjs',
        ['expo-notifications', { icon: './assets/notification-icon.png', color: '#5CA8FF' }],
        [
            'expo-image-picker',
            {
                photosPermission: 'Stowgate opens your photos so that you can choose which to upload.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        ['expo-local-authentication', { faceIDPermission: 'Stowgate uses Face ID to unlock the app.' }],
        'expo-font',
        'expo-sqlite',
        '@react-native-community/datetimepicker',
        './plugins/withTransferService.cjs',
        './plugins/withPrivateRecents.cjs',
        './plugins/withoutBackups.cjs',
    ],
};

export default config;
