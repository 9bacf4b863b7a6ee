// Checks the output of `npm run export:native`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BYTECODE_BYTES = 5_000_000;
const ENTRY_SOURCE = '/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\/|\.test\.tsx?$/;
const EXPECTED_FONTS = [
    '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
    '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
    '@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf',
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
];

/** Paths are relative to OUTPUT_DIRECTORY. */
interface PlatformExport {
    bundle: string;
    assets: { path: string; ext: string }[];
}

interface ExportMetadata {
    fileMetadata: Record<(typeof PLATFORMS)[number], PlatformExport>;
}

function readOutputFile(relativePath: string): Buffer {
    return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function checkBytecodeSize({ bundle }: PlatformExport): void {
    const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
    console.log(`${bundle}: ${size} bytes`);

    assert.equal(path.extname(bundle), '.hbc', `bundle ${bundle} is not Hermes bytecode`);
    assert(size <= MAX_BYTECODE_BYTES, `size ${size} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
}

function checkSources({ bundle }: PlatformExport): void {
    const { sources }: { sources: string[] } = JSON.parse(readOutputFile(`${bundle}.map`).toString());
    const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));

    // NON_PRODUCTION_SOURCE_PATTERN would match nothing if the format of source paths changed.
    assert(sources.includes(ENTRY_SOURCE), `sources does not include ENTRY_SOURCE ${ENTRY_SOURCE}`);
    assert.deepEqual(nonProductionSources, [], `sources includes ${nonProductionSources.join(', ')}`);
}

/** Compares file contents, because the export names each asset by its hash. */
function checkFonts({ assets }: PlatformExport): void {
    const fonts = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf').map((font) => readOutputFile(font.path));

    assert.equal(fonts.length, EXPECTED_FONTS.length, `fonts.length ${fonts.length} is not ${EXPECTED_FONTS.length}`);
    for (const expectedFont of EXPECTED_FONTS) {
        const expectedBytes = readFileSync(require.resolve(expectedFont));
        const isBundled = fonts.some((fontBytes) => fontBytes.equals(expectedBytes));
        assert(isBundled, `assets does not include expectedFont ${expectedFont}`);
    }
}

const { fileMetadata }: ExportMetadata = JSON.parse(readOutputFile('metadata.json').toString());
for (const platform of PLATFORMS) {
    checkBytecodeSize(fileMetadata[platform]);
    checkSources(fileMetadata[platform]);
    checkFonts(fileMetadata[platform]);
}
