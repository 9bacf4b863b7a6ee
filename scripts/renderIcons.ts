import { chromium } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import playwrightConfig from '../playwright.config';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

/** Width and height in pixels of assets/<name>.png, which is rendered from assets/source/<name>.svg. */
const ICON_SIZES = {
    icon: 1024,
    'adaptive-background': 432,
    'adaptive-foreground': 432,
    'adaptive-monochrome': 432,
    'notification-icon': 96,
    'splash-icon': 768,
};

async function renderIcons(): Promise<void> {
    const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
    try {
        for (const [name, size] of Object.entries(ICON_SIZES)) {
            const page = await browser.newPage({ viewport: { width: size, height: size } });
            await page.goto(pathToFileURL(path.join(ASSETS_DIRECTORY, 'source', `${name}.svg`)).href);
            await page.screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

void renderIcons();
