import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { PNG } from 'pngjs';
import { setUpNativeProject } from './expoCommands';

const APP_INFO_PATH = 'Soonbox/Info.plist';
const EXTENSION_INFO_PATH = 'ShareExtension/ShareExtension-Info.plist';

const resolvePath = setUpNativeProject('ios');

function readPlist(relativePath: string) {
    return plist.parse(readFileSync(resolvePath(relativePath), 'utf8'));
}

describe.each([
    { targetName: 'Soonbox', infoPath: APP_INFO_PATH, bundleId: 'app.soonbox' },
    { targetName: 'ShareExtension', infoPath: EXTENSION_INFO_PATH, bundleId: 'app.soonbox.share-extension' },
])('$targetName target', ({ targetName, infoPath, bundleId }) => {
    it(`has the bundle identifier ${bundleId}`, () => {
        const projectRoot = resolvePath('..');

        expect(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectRoot, { targetName })).toBe(bundleId);
    });

    it('is labeled Soonbox', () => {
        expect(readPlist(infoPath).CFBundleDisplayName).toBe('Soonbox');
    });

    it('exchanges shares through group.app.soonbox', () => {
        expect(readPlist(infoPath).AppGroupIdentifier).toBe('group.app.soonbox');
    });

    it('has the App Group as its only entitlement', () => {
        expect(readPlist(`${targetName}/${targetName}.entitlements`)).toEqual({
            'com.apple.security.application-groups': ['group.app.soonbox'],
        });
    });

    it('declares no usage description', () => {
        expect(Object.keys(readPlist(infoPath)).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    });
});

describe('app', () => {
    it('opens soonbox: links', () => {
        expect(readPlist(APP_INFO_PATH).CFBundleURLTypes[0].CFBundleURLSchemes).toContain('soonbox');
    });

    it('is always dark', () => {
        expect(readPlist(APP_INFO_PATH).UIUserInterfaceStyle).toBe('Dark');
    });

    it('gives the root view the background color', () => {
        expect(readPlist(APP_INFO_PATH).RCTRootViewBackgroundColor).toBe(0xff0f172a);
    });

    it('gives the splash screen the background color', () => {
        const colorSetPath = resolvePath('Soonbox/Images.xcassets/SplashScreenBackground.colorset/Contents.json');
        const { red, green, blue } = JSON.parse(readFileSync(colorSetPath, 'utf8')).colors[0].color.components;

        expect([red, green, blue].map((component) => Math.round(component * 255))).toEqual([0x0f, 0x17, 0x2a]);
    });

    it('supports all four orientations on iPad', () => {
        expect(readPlist(APP_INFO_PATH)['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    });

    it('has no background mode for remote notifications', () => {
        expect(readPlist(APP_INFO_PATH).UIBackgroundModes).toEqual(['fetch', 'processing']);
    });

    it('permits the background task', () => {
        expect(readPlist(APP_INFO_PATH).BGTaskSchedulerPermittedIdentifiers).toEqual([
            'com.expo.modules.backgroundtask.processing',
        ]);
    });

    it('has a 1024-pixel icon without an alpha channel', () => {
        const iconPath = resolvePath('Soonbox/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
        const { width, height, alpha } = PNG.sync.read(readFileSync(iconPath));

        expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
    });
});

it('passes the URL of a Safari page that has a <base> element to the share extension', () => {
    const script = readFileSync(resolvePath('ShareExtension/ShareExtensionPreprocessor.js'), 'utf8');
    const document = { URL: 'https://example.com/post', baseURI: 'https://example.com/', querySelectorAll: () => [] };
    const completionFunction = jest.fn();

    runInNewContext(`${script} ExtensionPreprocessingJS`, { document }).run({ completionFunction });

    expect(JSON.parse(completionFunction.mock.lastCall[0].meta).documentUrl).toBe('https://example.com/post');
});

describe('share extension activation rule', () => {
    function readActivationRule(): string {
        return readPlist(EXTENSION_INFO_PATH).NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
    }

    // UTI-CONFORMS-TO "public.url" would also match every file, including videos.
    it.each([
        ['a web URL', 'UTI-EQUALS "public.url"'],
        ['a Safari page', 'UTI-CONFORMS-TO "com.apple.property-list"'],
        ['generic text', 'UTI-EQUALS "public.text"'],
        ['plain text or a plain-text file', 'UTI-CONFORMS-TO "public.plain-text"'],
        ['an image', 'UTI-CONFORMS-TO "public.image"'],
        ['a PDF', 'UTI-CONFORMS-TO "com.adobe.pdf"'],
    ])('has a condition for %s', (_description, condition) => {
        expect(readActivationRule()).toContain(`ANY $attachment.registeredTypeIdentifiers ${condition}`);
    });

    it('requires only one supported attachment in a mixed selection', () => {
        const ruleStructure = readActivationRule().replace(/(ANY \S+ \S+ "[^"]+"( OR )?)+/, 'IS_SUPPORTED');

        expect(ruleStructure).toBe(
            'SUBQUERY(extensionItems, $extensionItem, ' +
                'SUBQUERY($extensionItem.attachments, $attachment, IS_SUPPORTED).@count > 0).@count > 0',
        );
    });
});
