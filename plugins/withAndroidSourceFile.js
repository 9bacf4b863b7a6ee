const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

/** Writes a file that Expo has no dedicated mod for. `relativePath` is relative to android/app/src. */
const withAndroidSourceFile = (config, { relativePath, contents }) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
            await mkdir(path.dirname(filePath), { recursive: true });
            await writeFile(filePath, contents);
            return modConfig;
        },
    ]);

module.exports = withAndroidSourceFile;
