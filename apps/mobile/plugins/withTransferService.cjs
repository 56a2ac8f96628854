const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'];

/** From Android 14 a foreground service must declare its type, which react-native-background-actions leaves to the app. */
module.exports = function withTransferService(config) {
    const permitted = AndroidConfig.Permissions.withPermissions(
        config,
        PERMISSIONS.map((name) => `android.permission.${name}`),
    );
    return withAndroidManifest(permitted, (modified) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modified.modResults);
        application.service = [
            ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE),
            {
                $: {
                    'android:name': SERVICE,
                    'android:foregroundServiceType': 'dataSync',
                    'android:exported': 'false',
                },
            },
        ];
        return modified;
    });
};
