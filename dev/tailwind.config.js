const appConfig = require('../tailwind.config');

/** @type {import('tailwindcss').Config} */
module.exports = {
    ...appConfig,
    content: {
        relative: true,
        files: [...appConfig.content.files.map((pattern) => `../${pattern}`), './{panel,shell,views}/*.tsx'],
    },
};
