import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading, listRowTitles } from '../support/screenQueries';
import { doublePressButton, enterText, pressButton } from '../support/userActions';

const TEXT_LABEL = 'Link or text';

let app: TestApp;

beforeEach(async () => {
    app = await renderApp();
});

describe('clipboard', () => {
    it('is saved through the time choice', async () => {
        await app.clipboard.writeText('https://news.example/tides');

        await pressButton('Add item');
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ kind: 'link', url: 'https://news.example/tides' }]);
    });

    it('is not read on a return to the foreground', async () => {
        const readText = jest.spyOn(app.clipboard, 'readText');

        await app.setForeground(false);
        await app.setForeground(true);

        expect(readText).not.toHaveBeenCalled();
    });

    it('opens one sheet after a double tap', async () => {
        await app.clipboard.writeText('Milk');
        await doublePressButton('Add item');

        await pressButton('Close');

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
    });

    it('can be replaced by typed text', async () => {
        await app.clipboard.writeText('Milk');
        await pressButton('Add item');

        await pressButton('Type');
        await enterText(TEXT_LABEL, 'Eggs');
        await pressButton(/^Tonight/);

        expect(listRowTitles()).toEqual(['Eggs']);
    });

    it('falls back to the text field when reading is denied', async () => {
        jest.spyOn(app.clipboard, 'readText').mockRejectedValue(new Error('Paste permission denied'));

        await pressButton('Add item');

        expect(screen.getByPlaceholderText('Paste or type a link or text')).toBeOnTheScreen();
    });
});

describe('with an empty clipboard', () => {
    beforeEach(() => pressButton('Add item'));

    it.each([
        ['link', 'https://news.example/tides'],
        ['text', 'Call the plumber'],
    ])('saves a typed %s', async (kind, text) => {
        await enterText(TEXT_LABEL, text);
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ kind }]);
    });

    it('saves typed text once after a double tap', async () => {
        await enterText(TEXT_LABEL, 'Milk');

        await doublePressButton(/^Tonight/);

        expect(listRowTitles()).toEqual(['Milk']);
    });

    it('shows "Nothing to save" while the field is blank', async () => {
        await pressButton(/^Tonight/);

        expect(screen.getByText('Nothing to save')).toBeOnTheScreen();
        expect(await app.listItems()).toEqual([]);
    });

    it('keeps the typed text when the discard question is cancelled', async () => {
        await enterText(TEXT_LABEL, 'Milk');
        await pressButton('Close');

        await pressButton('Cancel');

        expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Milk');
    });

    it('closes without saving on Discard', async () => {
        await enterText(TEXT_LABEL, 'Milk');
        await pressButton('Close');

        await pressButton('Discard');

        expect(getHeading('Inbox zero')).toBeOnTheScreen();
    });

    it('keeps the typed text after a failed save', async () => {
        await enterText(TEXT_LABEL, 'Milk');
        jest.spyOn(app.database, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));

        await pressButton(/^Tonight/);

        expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
        expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Milk');
    });
});

describe('file pickers', () => {
    beforeEach(() => pressButton('Add item'));

    it('saves a picked photo', async () => {
        jest.spyOn(app.filePicker, 'pickImages').mockResolvedValue([app.addImageSource('Sunset.png')]);

        await pressButton('Photo');
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ kind: 'image', title: 'Sunset' }]);
    });

    it('saves a picked PDF', async () => {
        jest.spyOn(app.filePicker, 'pickPdfs').mockResolvedValue([await app.addPdfSource({ fileName: 'Lease.pdf' })]);

        await pressButton('PDF');
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ kind: 'pdf', title: 'Lease' }]);
    });

    it('keeps the typed text when the picker is cancelled', async () => {
        await enterText(TEXT_LABEL, 'Milk');

        await pressButton('Photo');

        expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Milk');
    });

    it('keeps a typed title when a photo is picked', async () => {
        jest.spyOn(app.filePicker, 'pickImages').mockResolvedValue([app.addImageSource('IMG_0042.png')]);
        await enterText('Title (optional)', 'Parking spot');

        await pressButton('Photo');

        expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Parking spot');
    });

    it('reports a picker that fails to open', async () => {
        jest.spyOn(app.filePicker, 'pickImages').mockRejectedValue(new Error('No activity handles the intent'));

        await pressButton('Photo');

        expect(screen.getByText("Couldn't open your photos")).toBeOnTheScreen();
    });
});
