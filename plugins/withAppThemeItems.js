const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Sets `themeItems`, a map from attribute name to value, in the Android theme that both activities inherit. */
const withAppThemeItems = (config, themeItems) =>
    withAndroidStyles(config, (modConfig) => {
        for (const [name, value] of Object.entries(themeItems)) {
            modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
                add: true,
                parent: AndroidConfig.Styles.getAppThemeGroup(),
                name,
                value,
            });
        }
        return modConfig;
    });

module.exports = withAppThemeItems;
