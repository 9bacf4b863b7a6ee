import { screen } from '@testing-library/react-native';
import { createTestApp, type TestApp } from '../support/renderApp';
import { getHeading } from '../support/screenQueries';
import { enterText, pressButton } from '../support/userActions';

const LINK_URL = 'https://news.example/articles/tides';
const TITLE_LABEL = 'Title (optional)';

let app: TestApp;

beforeEach(async () => {
    app = await createTestApp();
});

function addArchiveSource() {
    const bytes = Uint8Array.of(0x50, 0x4b, 0x03, 0x04);
    return app.fileStorage.addSourceFile({ bytes, fileName: 'Backup.zip', mimeType: 'application/zip' });
}

function addImageSources(fileCount: number) {
    return Array.from({ length: fileCount }, (_, index) => app.addImageSource(`Photo ${index + 1}.png`));
}

describe('preview', () => {
    it('shows the host and URL of a link', async () => {
        await app.shareContent({ text: LINK_URL });

        expect(screen.getByText('news.example')).toBeOnTheScreen();
        expect(screen.getByText(LINK_URL)).toBeOnTheScreen();
    });

    it('shows the first 200 characters of a text', async () => {
        await app.shareContent({ text: `${'a'.repeat(200)}bcd` });

        expect(screen.getByText(`${'a'.repeat(200)}…`)).toBeOnTheScreen();
    });

    it('shows a thumbnail of an image', async () => {
        await app.shareContent({ files: addImageSources(1) });

        expect(screen.getByTestId('thumbnail', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    it('shows the file name and page count of a PDF', async () => {
        await app.shareContent({ files: [await app.addPdfSource({ fileName: 'Lease.pdf', pageCount: 4 })] });

        expect(screen.getByText('Lease.pdf')).toBeOnTheScreen();
        expect(screen.getByText(/^4 pages/)).toBeOnTheScreen();
    });

    it('marks an encrypted PDF as locked', async () => {
        await app.shareContent({ files: [await app.addPdfSource({ password: 'secret' })] });

        expect(screen.getByText(/^Locked/)).toBeOnTheScreen();
    });

    it('saves an encrypted PDF without its password', async () => {
        await app.shareContent({ files: [await app.addPdfSource({ password: 'secret' })] });

        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ kind: 'pdf' }]);
    });

    it.each([
        ['image', 'image/png'],
        ['pdf', 'application/pdf'],
    ])('saves a damaged %s without a preview', async (kind, mimeType) => {
        const file = app.fileStorage.addSourceFile({ bytes: Uint8Array.of(1, 2, 3), fileName: 'Damaged', mimeType });
        await app.shareContent({ files: [file] });

        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ kind }]);
    });

    it('saves without waiting for the thumbnail', async () => {
        jest.spyOn(app.thumbnailGenerator, 'createThumbnail').mockReturnValue(new Promise(() => {}));
        await app.shareContent({ files: addImageSources(1) });

        await pressButton(/^Tonight/);

        expect(screen.getByText('Saved')).toBeOnTheScreen();
    });
});

describe('title', () => {
    it.each([
        ['the title of the payload', { text: LINK_URL, title: 'Tides' }, 'Tides'],
        ['the host', { text: LINK_URL }, 'news.example'],
        ['the line above a URL', { text: `Spring tides\n${LINK_URL}` }, 'Spring tides'],
        ['the first line of a text', { text: 'Groceries\nMilk\nEggs' }, 'Groceries'],
    ])('is prefilled from %s', async (_source, payload, expectedTitle) => {
        await app.shareContent(payload);

        expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue(expectedTitle);
    });

    it('is prefilled from a file name without its extension', async () => {
        await app.shareContent({ files: addImageSources(1) });

        expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Photo 1');
    });

    it('is prefilled from one line that accompanies a file', async () => {
        await app.shareContent({ text: 'From the pier', files: addImageSources(1) });

        expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('From the pier');
    });

    it.each([
        ['For the train', 'For the train'],
        ['', 'Tides'],
    ])('saves the input "%s" as "%s"', async (typedTitle, expectedTitle) => {
        await app.shareContent({ text: LINK_URL, title: 'Tides' });

        await enterText(TITLE_LABEL, typedTitle);
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ title: expectedTitle }]);
    });
});

describe('refusal', () => {
    it.each([
        ['Nothing to save', () => ({ text: ' \n ' })],
        ['Text too long (max 100,000 characters)', () => ({ text: 'a'.repeat(100_001) })],
        ["This content type can't be saved", () => ({ files: [addArchiveSource()] })],
        ["This file can't be read", () => ({ files: [{ ...app.addImageSource(), uri: null }] })],
        ['Too many files (max 100)', () => ({ files: addImageSources(101) })],
    ])('shows "%s" with Close as the only button', async (message, buildPayload) => {
        await app.shareContent(buildPayload());
        expect(getHeading(message)).toBeOnTheScreen();
        expect(screen.getAllByRole('button')).toHaveLength(1);

        await pressButton('Close');

        expect(screen.queryByText(message)).not.toBeOnTheScreen();
    });
});

describe('several files', () => {
    it('saves one item per file, all with the same time', async () => {
        const remindAt = Date.parse('2027-01-13T20:00:00Z');
        await app.shareContent({ files: [app.addImageSource('Sunset.png'), await app.addPdfSource()] });
        expect(getHeading('Save 2 items')).toBeOnTheScreen();

        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([
            { title: 'Sunset', kind: 'image', remindAt },
            { title: 'Report', kind: 'pdf', remindAt },
        ]);
    });

    it('shows the name of a refused file with the reason', async () => {
        await app.shareContent({ files: [addArchiveSource(), ...addImageSources(1)] });

        expect(screen.getByText('Backup.zip')).toBeOnTheScreen();
        expect(screen.getByText("This content type can't be saved")).toBeOnTheScreen();
    });

    it('saves the files that were not refused', async () => {
        await app.shareContent({ files: [addArchiveSource(), ...addImageSources(1)] });

        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ title: 'Photo 1' }]);
    });

    it('does not save a removed entry', async () => {
        await app.shareContent({ files: addImageSources(2) });

        await pressButton('Remove Photo 1');
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ title: 'Photo 2' }]);
    });

    it('lists the entries of a long share on request', async () => {
        await app.shareContent({ files: addImageSources(8) });
        expect(screen.queryByText('Photo 8.png')).not.toBeOnTheScreen();

        await pressButton(/^Show \d more$/);

        expect(screen.getByText('Photo 8.png')).toBeOnTheScreen();
    });

    it('shows "2 of 5" during a slow copy of the second file', async () => {
        const { copyFile } = app.fileStorage;
        await app.shareContent({ files: await Promise.all(Array.from({ length: 5 }, () => app.addPdfSource())) });
        jest.spyOn(app.fileStorage, 'copyFile')
            .mockImplementationOnce(copyFile)
            .mockReturnValue(new Promise(() => {}));

        await pressButton(/^Tonight/);

        expect(screen.getByText('2 of 5')).toBeOnTheScreen();
    });
});
