const withAppThemeItems = require('./withAppThemeItems');

/**
 * Colors Android's date and time dialogs. `accentColor` is also their button text, so it must contrast with
 * `backgroundColor`. The datetimepicker plugin is not an alternative: it derives both dialogs from a light theme.
 */
const withDialogColors = (config, { accentColor, backgroundColor }) =>
    withAppThemeItems(config, { colorAccent: accentColor, 'android:colorBackgroundFloating': backgroundColor });

module.exports = withDialogColors;
