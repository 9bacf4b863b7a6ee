const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, 'public', 'dist');

// pdf.js is served as it is published: transforming its 3 MB of source would dominate a cold build.
const SOURCE_PATHS = [
    require.resolve('pdfjs-dist/legacy/build/pdf.min.mjs'),
    require.resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
    path.join(__dirname, '..', 'assets', 'icon.png'),
];

/** Copies the files that public/index.html loads into a directory that Expo serves and Git ignores. */
function copyStaticFiles() {
    for (const sourcePath of SOURCE_PATHS) {
        fs.cpSync(sourcePath, path.join(OUTPUT_DIRECTORY, path.basename(sourcePath)));
    }
}

module.exports = { copyStaticFiles };
