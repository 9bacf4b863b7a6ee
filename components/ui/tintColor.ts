import { colors, type ColorName } from './themeTokens';

const ALPHA_15_PERCENT_HEX = '26';

/** Returns the background for a tile or badge whose content has the opaque color `colorName`. */
export function getTintColor(colorName: ColorName): string {
    return `${colors[colorName]}${ALPHA_15_PERCENT_HEX}`;
}
