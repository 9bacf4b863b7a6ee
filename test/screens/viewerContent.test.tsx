import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { Item } from '../../utils/itemTypes';
import { createTestApp, renderApp, type TestApp } from '../support/renderApp';
import { getButton, getHeading } from '../support/screenQueries';
import { dispatchEvent, enterText, pressButton, pressRow, runInteraction } from '../support/userActions';

const LINK_URL = 'https://news.example/Köln_(city)?ref=1';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openViewer(saveItem: (app: TestApp) => Promise<Item>): Promise<TestApp> {
    const app = await createTestApp();
    const { title } = await saveItem(app);
    await app.openApp();
    await pressRow(title);
    return app;
}

describe('link', () => {
    it('shows the title and the URL as it was shared', async () => {
        await openViewer((app) => app.saveLink({ url: LINK_URL, title: 'Cologne' }));

        expect(getHeading('Cologne')).toBeOnTheScreen();
        expect(screen.getByText(LINK_URL)).toBeOnTheScreen();
    });

    it('reports a link that no browser opens', async () => {
        const app = await openViewer((app) => app.saveLink());
        app.externalApps.canOpenUrls = false;

        await pressButton('Open in browser');

        expect(screen.getByText(/^No browser responded/)).toBeOnTheScreen();
    });
});

describe('text', () => {
    /** iOS selects ranges only in a read-only TextInput. */
    function listSelectableBlocks(pattern: RegExp) {
        return Platform.OS === 'ios'
            ? screen.queryAllByDisplayValue(pattern).filter((input) => input.props.readOnly)
            : screen.queryAllByText(pattern).filter((text) => text.props.selectable);
    }

    it('is selectable', async () => {
        await openViewer((app) => app.saveText({ text: 'Groceries\nMilk and eggs' }));

        expect(listSelectableBlocks(/Milk and eggs/)).toHaveLength(1);
    });

    it('mounts only the start of 100,000 characters', async () => {
        const text = `${'Notes\nFirst words'.padEnd(99_990, ' filler')}Last words`;

        await openViewer((app) => app.saveText({ text }));

        expect(listSelectableBlocks(/^First words/)).toHaveLength(1);
        expect(listSelectableBlocks(/Last words$/)).toHaveLength(0);
    });

    it('reaches the end of 100,000 characters by scrolling', async () => {
        await openViewer((app) => app.saveText({ text: `${'Notes\n'.padEnd(99_990, ' filler')}Last words` }));

        await dispatchEvent(getHeading('Notes'), 'scroll', { nativeEvent: { contentOffset: { x: 0, y: 2400 } } });

        expect(listSelectableBlocks(/Last words$/)).toHaveLength(1);
    });

    it('makes only http(s) links tappable', async () => {
        const text = 'Links\nSee https://news.example/a, ftp://files.example/b or mailto:ann@mail.example';
        const app = await openViewer((app) => app.saveText({ text }));

        for (const link of screen.getAllByRole(/link|button/, { name: /\.example/ }))
            await dispatchEvent(link, 'press');

        expect(app.externalApps.openedUrls).toEqual(['https://news.example/a']);
        expect(app.loggedErrors).toEqual([]);
    });
});

describe('image', () => {
    function getZoomScale(): number {
        return getAnimatedStyle(screen.getByTestId('zoom-layer', INCLUDE_HIDDEN)).transform.at(-1).scale;
    }

    function performGesture(testId: string, event: Record<string, number>) {
        const controller = createGestureController(testId);
        return runInteraction(() => {
            controller.begin();
            controller.activate(event);
            controller.update(event);
            controller.end(event);
        });
    }

    let app: TestApp;

    beforeEach(async () => {
        app = await openViewer((app) => app.saveImage({ fileName: 'Sunset.png' }));
    });

    it('zooms with a pinch', async () => {
        await performGesture('image-pinch', { scale: 3 });

        expect(getZoomScale()).toBe(3);
    });

    it('toggles the zoom with a double tap', async () => {
        await performGesture('image-double-tap', { x: 0, y: 0 });
        expect(getZoomScale()).toBe(2.5);

        await performGesture('image-double-tap', { x: 0, y: 0 });
        expect(getZoomScale()).toBe(1);
    });

    it('offers Share when the file cannot be decoded', async () => {
        await dispatchEvent(screen.getByTestId('full-image', INCLUDE_HIDDEN), 'error', {
            nativeEvent: { error: 'Decoding failed' },
        });
        expect(getHeading("Can't show this file")).toBeOnTheScreen();

        await pressButton('Share file');

        expect(app.outgoingShare.sharedContents).toMatchObject([{ fileName: 'Sunset.png' }]);
    });
});

describe('PDF', () => {
    it('pages up to the last page', async () => {
        await openViewer((app) => app.savePdf({ pageCount: 2 }));
        expect(getButton('Previous page')).toBeDisabled();

        await pressButton('Next page');

        expect(screen.getByText('2 / 2')).toBeOnTheScreen();
        expect(getButton('Next page')).toBeDisabled();
    });

    it('shows progress until the document has loaded', async () => {
        await openViewer((app) => {
            app.dependencies.PdfView = function StalledPdfView() {
                return null;
            };
            return app.savePdf();
        });

        expect(screen.getByText('Opening PDF')).toBeOnTheScreen();
    });

    it.each([
        ['secret', '1 / 3'],
        ['guess', 'Wrong password. Try again.'],
    ])('given the password "%s", shows "%s"', async (password, expectedText) => {
        await openViewer((app) => app.savePdf({ pageCount: 3, password: 'secret' }));

        await enterText('Password', password);
        await pressButton('Unlock');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('explains that a damaged file cannot be shown', async () => {
        const source = { bytes: Uint8Array.of(1, 2, 3), fileName: 'Damaged.pdf', mimeType: 'application/pdf' };
        await renderApp((app) => app.savePayload({ files: [app.fileStorage.addSourceFile(source)] }));

        await pressRow('Damaged');

        expect(getHeading("Can't show this file")).toBeOnTheScreen();
    });

    it('opens only the http(s) links of a document', async () => {
        const app = await openViewer((app) => app.savePdf());

        for (const url of ['tel:5550100', 'file:///sandbox/items', 'https://news.example/a']) {
            await dispatchEvent(screen.getByTestId('pdf-view'), 'linkPress', url);
        }

        expect(app.externalApps.openedUrls).toEqual(['https://news.example/a']);
    });
});

describe('missing file', () => {
    it('shows "File no longer available" and offers Delete', async () => {
        await openViewer(async (app) => {
            const item = await app.savePdf();
            await app.fileStorage.deleteFile(item.filePath ?? '');
            return item;
        });
        expect(getHeading('File no longer available')).toBeOnTheScreen();

        await pressButton('Delete');

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
    });
});
