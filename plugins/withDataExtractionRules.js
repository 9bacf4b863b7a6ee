const { AndroidConfig, withAndroidManifest, XML } = require('expo/config-plugins');
const withAndroidSourceFile = require('./withAndroidSourceFile');

// Android traverses each domain separately, so excluding `root` does not exclude the others.
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Excludes all app data from backup and transfer. On Android 12 and later, `allowBackup` does not cover transfer. */
const withDataExtractionRules = (config) => {
    const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
    const configWithRules = withAndroidSourceFile(config, {
        relativePath: 'main/res/xml/data_extraction_rules.xml',
        contents: XML.format({
            'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        }),
    });

    return withAndroidManifest(configWithRules, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });
};

module.exports = withDataExtractionRules;
