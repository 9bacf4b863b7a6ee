const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest
    xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Removes the INTERNET permission from release builds only: a debug build loads its bundle from Metro. */
const withOfflineRelease = (config) =>
    withAndroidSourceFile(config, { relativePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST });

module.exports = withOfflineRelease;
