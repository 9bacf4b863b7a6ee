import { screen } from '@testing-library/react-native';
import { DatabaseOpenError } from '../../utils/errors';
import { pauseNextCall } from '../support/pauseNextCall';
import { createTestApp, type TestApp } from '../support/renderApp';
import { getHeading, listRowTitles } from '../support/screenQueries';
import { takeConsoleMessages } from '../support/screenTestHooks';
import { openTab, pressButton, pressRow, runInteraction } from '../support/userActions';

let app: TestApp;

beforeEach(async () => {
    app = await createTestApp();
    await app.savePdf({ fileName: 'Lease.pdf' });
});

it('keeps the splash screen up until the services have loaded', async () => {
    const pausedCall = pauseNextCall(app.dependencies, 'loadServices');
    await app.openApp();
    expect(app.appLifecycle.isSplashScreenVisible).toBe(true);

    await runInteraction(await pausedCall);

    expect(app.appLifecycle.isSplashScreenVisible).toBe(false);
});

it('shows no "Inbox zero" while the list is loading', async () => {
    const pausedCall = pauseNextCall(app.itemService, 'listItemSummaries');
    await app.openApp();
    expect(screen.queryByText('Inbox zero')).not.toBeOnTheScreen();

    await runInteraction(await pausedCall);

    expect(listRowTitles()).toEqual(['Lease']);
});

describe('an Inbox list that fails to load', () => {
    beforeEach(async () => {
        jest.spyOn(app.itemService, 'listItemSummaries').mockRejectedValueOnce(new Error('disk I/O error'));
        await app.openApp();
    });

    it('shows an error instead of "Inbox zero"', () => {
        expect(getHeading("Couldn't load your inbox")).toBeOnTheScreen();
        expect(screen.queryByText('Inbox zero')).not.toBeOnTheScreen();
    });

    it('is loaded on Try again', async () => {
        await pressButton('Try again');

        expect(listRowTitles()).toEqual(['Lease']);
    });
});

it('reports a Done list that fails to load', async () => {
    await app.openApp();
    jest.spyOn(app.itemService, 'listItemSummaries').mockRejectedValueOnce(new Error('disk I/O error'));

    await openTab('Done');

    expect(getHeading("Couldn't load completed items")).toBeOnTheScreen();
});

it('loads an item on Try again after its query has failed', async () => {
    await app.openApp();
    jest.spyOn(app.itemService, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressRow('Lease');

    await pressButton('Try again');

    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});

describe('a database that fails to open', () => {
    function failNextLoad(code: DatabaseOpenError['code']) {
        const error = new DatabaseOpenError(code, `Opening the database failed with code ${code}`);
        jest.spyOn(app.dependencies, 'loadServices').mockRejectedValueOnce(error);
    }

    it.each([
        ['damaged', /is damaged/],
        ['newerVersion', /newer version of Soonbox/],
        ['unavailable', /Nothing was deleted/],
    ] as const)('replaces the splash screen with the reason for %s', async (code, expectedText) => {
        failNextLoad(code);

        await app.openApp();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(app.appLifecycle.isSplashScreenVisible).toBe(false);
    });

    it('is opened again on Try again', async () => {
        failNextLoad('unavailable');
        await app.openApp();

        await pressButton('Try again');

        expect(listRowTitles()).toEqual(['Lease']);
    });

    it('does not lose the share that started the app', async () => {
        failNextLoad('unavailable');
        await app.shareContent({ text: 'Milk' });

        await pressButton('Try again');

        expect(screen.getByDisplayValue('Milk')).toBeOnTheScreen();
    });
});

it('shows an error screen after a render error, and the Inbox on Try again', async () => {
    app.dependencies.PdfView = () => {
        throw new Error('PdfView failed to render');
    };
    await app.openApp();
    await pressRow('Lease');
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('PdfView failed to render')]);

    await pressButton('Try again');

    expect(listRowTitles()).toEqual(['Lease']);
});
