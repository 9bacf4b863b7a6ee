const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const withAndroidSourceFile = require('./withAndroidSourceFile');

const ACTIVITY_NAME = 'app.soonbox.capture.CaptureActivity';
const SOURCE_DIRECTORY = path.join(__dirname, '../local-modules/capture-activity/app-source');

// A mixed selection has the wildcard type, which matches every filter that lists a type.
// The kind of an application/octet-stream file is detected from its signature.
const SHARE_MIME_TYPES = ['text/*', 'image/*', 'application/pdf', 'application/octet-stream'];
const SHARE_ACTIONS = ['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'];

const withActivitySource = (config) =>
    withAndroidSourceFile(config, {
        relativePath: 'main/java/app/soonbox/capture/CaptureActivity.kt',
        contents: readFileSync(path.join(SOURCE_DIRECTORY, 'CaptureActivity.kt'), 'utf8'),
    });

const withActivityTheme = (config) =>
    withAndroidSourceFile(config, {
        relativePath: 'main/res/values/capture_theme.xml',
        contents: readFileSync(path.join(SOURCE_DIRECTORY, 'capture_theme.xml'), 'utf8'),
    });

const withActivityDeclaration = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);

        // Do not add screenOrientation, which crashes a translucent activity on Android 8.0,
        // or noHistory, which drops the result of the notification permission prompt.
        const captureActivity = {
            $: {
                'android:name': ACTIVITY_NAME,
                'android:theme': '@style/CaptureTheme',
                'android:exported': 'true',
                'android:launchMode': 'singleTask',
                'android:taskAffinity': '${applicationId}.capture',
                'android:excludeFromRecents': 'true',
                'android:configChanges': mainActivity.$['android:configChanges'],
                'android:windowSoftInputMode': mainActivity.$['android:windowSoftInputMode'],
            },
            'intent-filter': SHARE_ACTIONS.map((action) => ({
                action: [{ $: { 'android:name': action } }],
                category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
                data: SHARE_MIME_TYPES.map((mimeType) => ({ $: { 'android:mimeType': mimeType } })),
            })),
        };

        const otherActivities = (application.activity ?? []).filter(({ $ }) => $['android:name'] !== ACTIVITY_NAME);
        application.activity = [...otherActivities, captureActivity];
        return modConfig;
    });

/** Adds the translucent activity that receives every share on Android. */
const withCaptureActivity = (config) =>
    withPlugins(config, [withActivitySource, withActivityTheme, withActivityDeclaration]);

module.exports = withCaptureActivity;
