import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors, gradients, illustrationColors } from '../ui/themeTokens';

const TRAY_INTERIOR_PATH = 'M32 150 55 100q3-6 10-6h110q7 0 10 6l23 50v24H32Z';
const TRAY_FRONT_PATH = 'M32 150h54q4 0 5 4 3 14 17 14h24q14 0 17-14 1-4 5-4h54v38q0 18-18 18H50q-18 0-18-18Z';
const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z';

const SPARKLES = [
    { transform: 'translate(42 64)', fill: colors.cyan },
    { transform: 'translate(84 32) scale(0.6)', fill: colors.accentText },
    { transform: 'translate(196 50) scale(1.35)', fill: illustrationColors.sparkle },
    { transform: 'translate(224 102) scale(0.65)', fill: colors.pink },
];

function renderStops(stopColors: readonly string[]) {
    return stopColors.map((color, index) => (
        <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
    ));
}

/** A sun rising from an empty tray. */
export function InboxZeroIllustration() {
    return (
        <Svg width={240} height={240} viewBox="0 0 240 240" aria-hidden>
            <Defs>
                <RadialGradient id="glow">
                    <Stop offset={0.3} stopColor={illustrationColors.glow} stopOpacity={0.45} />
                    <Stop offset={1} stopColor={illustrationColors.glow} stopOpacity={0} />
                </RadialGradient>
                <LinearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
                    {renderStops(gradients.sun)}
                </LinearGradient>
                <LinearGradient id="tray" x1="0" y1="0" x2="0" y2="1">
                    {renderStops(gradients.tray)}
                </LinearGradient>
            </Defs>
            <Circle cx={120} cy={120} r={120} fill="url(#glow)" />
            <Path d={TRAY_INTERIOR_PATH} fill={illustrationColors.trayInterior} />
            <Circle cx={120} cy={122} r={54} fill="url(#sun)" />
            <Path d={TRAY_FRONT_PATH} fill="url(#tray)" />
            {SPARKLES.map(({ transform, fill }) => (
                <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={fill} />
            ))}
        </Svg>
    );
}
