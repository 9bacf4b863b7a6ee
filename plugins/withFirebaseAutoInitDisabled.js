const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const FIREBASE_FLAGS = [
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
];

/** expo-notifications links firebase-messaging even for local notifications. These flags stop its token request. */
const withFirebaseAutoInitDisabled = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        for (const flag of FIREBASE_FLAGS) {
            AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
        }
        return modConfig;
    });

module.exports = withFirebaseAutoInitDisabled;
