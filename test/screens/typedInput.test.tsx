import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading } from '../support/screenQueries';
import { enterText, pressButton } from '../support/userActions';

let app: TestApp;

beforeEach(async () => {
    app = await renderApp();
});

describe('text typed before a photo was picked', () => {
    beforeEach(async () => {
        jest.spyOn(app.filePicker, 'pickImages').mockResolvedValue([app.addImageSource('IMG_0042.png')]);
        await pressButton('Add item');
        await enterText('Link or text', 'Level 3, row F');
        await pressButton('Photo');
    });

    it('returns to the text field on Type', async () => {
        await pressButton('Type');

        expect(screen.getByLabelText('Link or text')).toHaveDisplayValue('Level 3, row F');
    });

    it('is saved with a photo that replaces the first', async () => {
        jest.spyOn(app.filePicker, 'pickImages').mockResolvedValue([app.addImageSource('IMG_0043.png')]);

        await pressButton('Photo');
        await pressButton(/^Tonight/);

        expect(await app.listItems()).toMatchObject([{ fileName: 'IMG_0043.png', title: 'Level 3, row F' }]);
    });

    it('is not discarded without a confirmation', async () => {
        await pressButton('Close');

        expect(getHeading('Discard what you typed?')).toBeOnTheScreen();
    });
});

it('saves both a typed text and its typed title when a photo is picked', async () => {
    jest.spyOn(app.filePicker, 'pickImages').mockResolvedValue([app.addImageSource('IMG_0042.png')]);
    await pressButton('Add item');
    await enterText('Link or text', 'Level 3, row F');
    await enterText('Title (optional)', 'Parking');

    await pressButton('Photo');
    await pressButton(/^Tonight/);

    expect(await app.listItems()).toContainEqual(
        expect.objectContaining({ title: 'Parking', text: 'Parking\nLevel 3, row F' }),
    );
});

describe('Update on a duplicate link', () => {
    beforeEach(async () => {
        await app.clipboard.writeText('https://news.example/tides');
        await pressButton('Add item');
        await enterText('Title (optional)', 'Tides');
        await pressButton(/^Tonight/);
        await pressButton('Add item');
    });

    it('applies a typed title', async () => {
        await enterText('Title (optional)', 'Spring tides');
        await pressButton(/^Tomorrow/);

        await pressButton('Update');

        expect(await app.listItems()).toMatchObject([{ title: 'Spring tides' }]);
    });

    it('keeps the stored title when none was typed', async () => {
        await pressButton(/^Tomorrow/);

        await pressButton('Update');

        expect(await app.listItems()).toMatchObject([{ title: 'Tides' }]);
    });
});
