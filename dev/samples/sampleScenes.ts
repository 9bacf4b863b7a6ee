/** A flat illustration. `layers` are SVG paths, from back to front, over a vertical gradient of `skyColors`. */
export interface Scene {
    width: number;
    height: number;
    skyColors: string[];
    layers: { path: string; color: string }[];
}

function buildCirclePath(x: number, y: number, radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function buildPinePath(x: number, baseY: number, height: number): string {
    const tiers = [0, 1, 2].map((tier) => {
        const halfWidth = height * (0.26 - tier * 0.055);
        const y = baseY - tier * height * 0.25;
        return `M${x - halfWidth} ${y}L${x} ${y - height / 2}L${x + halfWidth} ${y}z`;
    });
    return tiers.join('');
}

export const LIGHTHOUSE_SCENE: Scene = {
    width: 300,
    height: 400,
    skyColors: ['#312e81', '#c0529f', '#fdba74', '#fde68a'],
    layers: [
        {
            color: '#ffffffb0',
            path: [
                buildCirclePath(38, 42, 1.2),
                buildCirclePath(112, 24, 1),
                buildCirclePath(168, 62, 1.2),
                buildCirclePath(258, 34, 1),
            ].join(''),
        },
        { color: '#fff7ed30', path: buildCirclePath(92, 250, 62) },
        { color: '#fff7ed', path: buildCirclePath(92, 250, 42) },
        { color: '#3b2a86', path: 'M0 268H300V400H0z' },
        {
            color: '#fdba74c0',
            path: 'M52 275h80v3H52zM62 286h62v3H62zM70 298h42v3H70zM80 311h26v3H80zM86 325h12v3H86z',
        },
        { color: '#fef3c738', path: 'M214 141L0 96V168z' },
        { color: '#fff7ed', path: 'M203 154h24l9 122h-42z' },
        { color: '#e11d48', path: 'M201.4 176h27.2l1.6 22h-30.4zM198 222h34l1.6 22h-37.2z' },
        { color: '#fde68a', path: 'M206 133h18v17h-18z' },
        { color: '#1e1b4b', path: 'M198 149h34v6h-34zM202 134l13-15 13 15z' },
        { color: '#241a5e', path: 'M118 352l38-46 22-10 12-24 62-4 22 16 26 4V400H104z' },
        { color: '#130f38', path: 'M0 372l52-14 58 18 64-34 58 14 68-24V400H0z' },
    ],
};

export const LAKE_SCENE: Scene = {
    width: 360,
    height: 200,
    skyColors: ['#38bdf8', '#bae6fd', '#fef9c3'],
    layers: [
        { color: '#fffbeb', path: buildCirclePath(286, 50, 24) },
        { color: '#7c9cd6', path: 'M0 112l48-40 34 24 62-62 66 68 34-26 54 40 62-28V150H0z' },
        { color: '#f8fafc', path: 'M144 34l27 28-15-5-10 12-10-13-16 2z' },
        { color: '#2f8f83', path: 'M0 122q60-24 130 6t230-12V156H0z' },
        { color: '#67d3ee', path: 'M0 148H360V200H0z' },
        { color: '#ffffff90', path: 'M150 158h70v2h-70zM190 168h84v2h-84zM168 179h44v2h-44z' },
        { color: '#14532d', path: 'M0 160q80 4 150 40H0zM360 174q-50 6-84 26h84z' },
        {
            color: '#0b3b22',
            path: [
                buildPinePath(26, 174, 84),
                buildPinePath(62, 182, 62),
                buildPinePath(92, 190, 42),
                buildPinePath(338, 190, 54),
            ].join(''),
        },
    ],
};
