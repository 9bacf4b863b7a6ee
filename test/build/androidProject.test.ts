import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { colors } from '../../components/ui/themeTokens';
import { listBlockedPermissions, listLibraryPermissions } from './androidPermissions';
import { setUpNativeProject } from './expoCommands';

const { Colors, Manifest, Permissions, Resources, Styles } = AndroidConfig;

const MAIN_ACTIVITY = '.MainActivity';
const CAPTURE_ACTIVITY = 'app.soonbox.capture.CaptureActivity';

const ALLOWED_RELEASE_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE', // The network constraint of the background task.
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED', // Restores alarms after a reboot.
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK', // Held by WorkManager during the background task.
];

const resolvePath = setUpNativeProject('android');
let manifest: AndroidManifest;

beforeAll(async () => {
    manifest = await Manifest.readAndroidManifestAsync(resolvePath('app/src/main/AndroidManifest.xml'));
});

function getApplication() {
    return Manifest.getMainApplicationOrThrow(manifest);
}

function getActivity(activityName: string) {
    const activity = getApplication().activity?.find(({ $ }) => $['android:name'] === activityName);
    if (!activity) throw new Error(`activityName ${activityName} is not in the manifest`);
    return activity;
}

function listMimeTypes(activityName: string, actionName: string) {
    return (getActivity(activityName)['intent-filter'] ?? [])
        .filter(({ action = [] }) => action.some(({ $ }) => $['android:name'] === actionName))
        .flatMap(({ data = [] }) => data.map(({ $ }) => $['android:mimeType']));
}

function readValues(fileName: string) {
    return Resources.readResourcesXMLAsync({ path: resolvePath(`app/src/main/res/values/${fileName}`) });
}

async function readString(name: string) {
    return (await readValues('strings.xml')).resources.string?.find(({ $ }) => $.name === name)?._;
}

describe('identity', () => {
    it('uses the application id app.soonbox', () => {
        expect(readFileSync(resolvePath('app/build.gradle'), 'utf8')).toContain("applicationId 'app.soonbox'");
    });

    it('labels the share target Soonbox', async () => {
        const label = getActivity(CAPTURE_ACTIVITY).$['android:label'] ?? getApplication().$['android:label'];

        expect(label).toBe('@string/app_name');
        expect(await readString('app_name')).toBe('Soonbox');
    });

    it('opens soonbox: links in the main activity', () => {
        expect(getActivity(MAIN_ACTIVITY)['intent-filter']).toContainEqual(
            expect.objectContaining({ data: [{ $: { 'android:scheme': 'soonbox' } }] }),
        );
    });

    it.each([
        'mipmap-xxxhdpi/ic_launcher_background.webp',
        'mipmap-xxxhdpi/ic_launcher_foreground.webp',
        'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
        'drawable-xxxhdpi/notification_icon.png',
    ])('generates %s', (resourcePath) => {
        expect(existsSync(resolvePath(`app/src/main/res/${resourcePath}`))).toBe(true);
    });
});

describe('theme', () => {
    it('is always dark', async () => {
        expect(await readString('expo_system_ui_user_interface_style')).toBe('dark');
    });

    it.each(['splashscreen_background', 'activityBackground'])('sets %s to the background token', async (name) => {
        expect(Colors.getColorsAsObject(await readValues('colors.xml'))).toHaveProperty(name, colors.background);
    });

    it.each([
        ['colorAccent', colors.accentText],
        ['android:colorBackgroundFloating', colors.surface],
        ['android:enforceNavigationBarContrast', 'false'],
    ])('sets %s to %s', async (name, expectedValue) => {
        const theme = Styles.getStylesGroupAsObject(await readValues('styles.xml'), { name: 'AppTheme' });

        expect(theme).toHaveProperty(name, expectedValue);
    });
});

describe('capture activity', () => {
    it('is compiled in the app project', () => {
        const source = readFileSync(resolvePath('app/src/main/java/app/soonbox/capture/CaptureActivity.kt'), 'utf8');

        expect(source).toMatch(/^package app\.soonbox\.capture$/m);
    });

    it('has a translucent variant of the app theme', async () => {
        const styles = await readValues('capture_theme.xml');

        expect(Styles.getStylesGroupAsObject(styles, { name: 'CaptureTheme', parent: 'AppTheme' })).toMatchObject({
            'android:windowIsTranslucent': 'true',
            'android:windowBackground': '@android:color/transparent',
        });
    });

    it.each([
        ['android:theme', '@style/CaptureTheme'],
        ['android:exported', 'true'],
        ['android:launchMode', 'singleTask'],
        ['android:taskAffinity', '${applicationId}.capture'],
        ['android:excludeFromRecents', 'true'],
    ])('sets %s to %s', (name, expectedValue) => {
        expect(getActivity(CAPTURE_ACTIVITY).$).toHaveProperty(name, expectedValue);
    });

    it.each(['android:screenOrientation', 'android:noHistory'])('omits %s', (name) => {
        expect(getActivity(CAPTURE_ACTIVITY).$).not.toHaveProperty(name);
    });

    it('has no share_into_scheme, with which expo-sharing would rewrite each share intent as a link', async () => {
        expect(await readString('share_into_scheme')).toBeUndefined();
    });

    it('handles the same configuration changes as the main activity', () => {
        expect(getActivity(CAPTURE_ACTIVITY).$['android:configChanges']).toBe(
            getActivity(MAIN_ACTIVITY).$['android:configChanges'],
        );
    });
});

it.each([MAIN_ACTIVITY, CAPTURE_ACTIVITY])('does not pan %s for the keyboard', (activityName) => {
    expect(getActivity(activityName).$['android:windowSoftInputMode']).toBe('adjustResize');
});

describe.each(['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'])('%s', (actionName) => {
    it('resolves to the capture activity for text, images, PDFs and untyped files', () => {
        expect(listMimeTypes(CAPTURE_ACTIVITY, actionName)).toEqual([
            'text/*',
            'image/*',
            'application/pdf',
            'application/octet-stream',
        ]);
    });

    it('never resolves to the main activity', () => {
        expect(listMimeTypes(MAIN_ACTIVITY, actionName)).toEqual([]);
    });
});

describe('privacy', () => {
    it('blocks every app and library permission outside the allow-list in release builds', async () => {
        const releaseManifestPath = resolvePath('app/src/release/AndroidManifest.xml');
        const releaseManifest = await Manifest.readAndroidManifestAsync(releaseManifestPath);
        const declaredPermissions = [...Permissions.getPermissions(manifest), ...(await listLibraryPermissions())];
        const blockedPermissions = [manifest, releaseManifest].flatMap(listBlockedPermissions);

        const mergedPermissions = declaredPermissions.filter((name) => !blockedPermissions.includes(name));

        expect(new Set(mergedPermissions)).toEqual(new Set(ALLOWED_RELEASE_PERMISSIONS));
    });

    it.each([
        'android.permission.READ_APP_BADGE',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ])('blocks %s, which a Maven dependency declares', (permission) => {
        expect(listBlockedPermissions(manifest)).toContain(permission);
    });

    it('keeps INTERNET in debug builds', () => {
        expect(manifest.manifest['uses-permission']).toContainEqual({
            $: { 'android:name': 'android.permission.INTERNET' },
        });
    });

    it.each([
        ['android:allowBackup', 'false'],
        ['android:dataExtractionRules', '@xml/data_extraction_rules'],
    ])('sets %s to %s', (name, expectedValue) => {
        expect(getApplication().$).toHaveProperty(name, expectedValue);
    });

    it.each(['cloud-backup', 'device-transfer'])('excludes the app data from %s', async (section) => {
        const rules = await XML.readXMLAsync({ path: resolvePath('app/src/main/res/xml/data_extraction_rules.xml') });
        const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

        expect(rules['data-extraction-rules']).toHaveProperty(section, [
            { exclude: expectedDomains.map((domain) => ({ $: { domain, path: '.' } })) },
        ]);
    });

    it('disables Firebase auto-initialization', () => {
        expect(Manifest.getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled')).toBe(
            'false',
        );
    });
});
