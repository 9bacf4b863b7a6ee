// Checks the output of `npm run export:native`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BYTECODE_BYTES = 5_000_000;
const ENTRY_SOURCE = '/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\/|\.test\.tsx?$/;
const EXPECTED_FONTS = ['Ionicons.ttf', 'Manrope_500Medium.ttf', 'Manrope_700Bold.ttf', 'Manrope_800ExtraBold.ttf'];

interface ExportMetadata {
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson<Contents>(relativePath: string): Contents {
    return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(bundlePath: string): void {
    const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
    const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
    const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
    const fonts = sources.filter((source) => /\.[ot]tf$/.test(source)).map((source) => path.basename(source));
    console.log(`${bundlePath}: ${size} bytes, ${sources.length} sources`);

    assert.equal(path.extname(bundlePath), '.hbc', `bundlePath ${bundlePath} is not Hermes bytecode`);
    // NON_PRODUCTION_SOURCE_PATTERN would match nothing if the format of source paths changed.
    assert(sources.includes(ENTRY_SOURCE), `sources does not include ENTRY_SOURCE ${ENTRY_SOURCE}`);
    assert.deepEqual(nonProductionSources, [], `sources includes ${nonProductionSources.join(', ')}`);
    assert.deepEqual(fonts.sort(), EXPECTED_FONTS, `fonts [${fonts.join(', ')}] differs from EXPECTED_FONTS`);
    assert(size <= MAX_BYTECODE_BYTES, `size ${size} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
}

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
    checkBundle(fileMetadata[platform].bundle);
}
