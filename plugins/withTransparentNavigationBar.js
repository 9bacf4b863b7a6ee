const withAppThemeItems = require('./withAppThemeItems');

/** Removes the scrim behind three-button navigation, which is white when the system theme is light. */
const withTransparentNavigationBar = (config) =>
    withAppThemeItems(config, { 'android:enforceNavigationBarContrast': 'false' });

module.exports = withTransparentNavigationBar;
