import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../utils/durations';
import { createTestApp, type TestApp } from '../support/renderApp';
import { getButton, listTimeButtonLabels } from '../support/screenQueries';
import { enterDateTime, pressButton } from '../support/userActions';

async function openSheetAt(isoTime: string): Promise<TestApp> {
    const app = await createTestApp();
    app.advanceClockTo(isoTime);
    await app.shareContent({ text: 'Milk' });
    return app;
}

/** Moves the clock without a tick, as happens between two ticks. */
function setCurrentTime(app: TestApp, isoTime: string) {
    jest.spyOn(app.clock, 'getCurrentTime').mockReturnValue(Date.parse(isoTime));
}

describe('presets', () => {
    it('offers six buttons with their resolved times', async () => {
        await openSheetAt('2027-01-13T10:00:00Z');

        expect(listTimeButtonLabels()).toEqual([
            'In 1 hour · 11:00',
            'This afternoon · 15:00',
            'Tonight · 20:00',
            'Tomorrow · Thu 09:00',
            'This weekend · Sat 10:00',
            'Custom',
        ]);
    });

    it('sorts by resolved time', async () => {
        await openSheetAt('2027-01-13T14:30:00Z');

        expect(listTimeButtonLabels().slice(0, 2)).toEqual(['This afternoon · 15:00', 'In 1 hour · 15:30']);
    });

    it('shows the date of a weekend that is a full week ahead', async () => {
        await openSheetAt('2027-01-16T10:01:00Z');

        expect(listTimeButtonLabels()).toContain('This weekend · Sat 23 Jan 10:00');
    });

    it('follows the 12-hour setting of the device', async () => {
        const app = await createTestApp();
        app.locale.setUses24HourClock(false);

        await app.shareContent({ text: 'Milk' });

        expect(listTimeButtonLabels()).toContain('Tonight · 8:00 PM');
    });

    it('refreshes while the sheet is open', async () => {
        const app = await openSheetAt('2027-01-13T14:59:00Z');

        await app.advanceClock(2 * MINUTE_MS);

        expect(listTimeButtonLabels().slice(0, 2)).toEqual(['In 1 hour · 16:01', 'Tonight · 20:00']);
    });

    it('resolves the time again on press', async () => {
        const app = await openSheetAt('2027-01-13T10:00:00Z');
        setCurrentTime(app, '2027-01-13T10:00:40Z');

        await pressButton(/^In 1 hour/);

        expect(await app.listFireTimes()).toEqual(['2027-01-13T11:00:40.000Z']);
    });

    it('refreshes instead of saving when the pressed preset has just passed', async () => {
        const app = await openSheetAt('2027-01-13T14:59:50Z');
        setCurrentTime(app, '2027-01-13T15:00:01Z');

        await pressButton(/^This afternoon/);

        expect(screen.getByText('That time has just passed')).toBeOnTheScreen();
        expect(listTimeButtonLabels()).not.toContain('This afternoon · 15:00');
        expect(await app.listItems()).toEqual([]);
    });
});

describe('custom time', () => {
    let app: TestApp;

    beforeEach(async () => {
        app = await openSheetAt('2027-01-13T10:00:00Z');
        await pressButton('Custom');
    });

    it('summarizes the chosen time', async () => {
        await enterDateTime('2027-01-14T09:00:00Z');

        expect(screen.getByText('Thu 14 Jan · 09:00')).toBeOnTheScreen();
    });

    it.each([
        ['1 minute', '2027-01-13T10:01:00.000Z'],
        ['365 days', '2028-01-13T10:00:00.000Z'],
    ])('accepts a time exactly %s ahead', async (_leadTime, isoTime) => {
        await enterDateTime(isoTime);
        await pressButton('Confirm');

        expect(await app.listFireTimes()).toEqual([isoTime]);
    });

    it.each([
        ['2027-01-13T10:00:00Z', 'Pick a time at least 1 minute from now'],
        ['2028-01-13T10:01:00Z', 'Pick a time within the next 365 days'],
    ])('refuses %s with "%s"', async (isoTime, message) => {
        await enterDateTime(isoTime);

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(getButton('Confirm')).toBeDisabled();
    });

    it('validates the time again on Confirm', async () => {
        await enterDateTime('2027-01-13T10:01:00Z');
        setCurrentTime(app, '2027-01-13T10:00:20Z');

        await pressButton('Confirm');

        expect(screen.getByText('Pick a time at least 1 minute from now')).toBeOnTheScreen();
        expect(await app.listItems()).toEqual([]);
    });

    it('returns to the presets on Back', async () => {
        await pressButton('Back');

        expect(listTimeButtonLabels()).toHaveLength(6);
    });
});
