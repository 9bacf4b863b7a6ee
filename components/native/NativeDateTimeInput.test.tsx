import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { DateTimeInputProps } from '../../services/interfaces/platformViews';
import { describeOnPlatform } from '../../test/nativeMocks/platform';
import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const VALUE = Date.parse('2027-01-14T15:30:00Z');
const TIME_BOUNDS = {
    minimumTime: Date.parse('2027-01-13T09:01:00Z'),
    maximumTime: Date.parse('2028-01-13T09:00:00Z'),
};
const DAY_BOUNDS = {
    minimumDate: Date.parse('2027-01-13T00:00:00Z'),
    maximumDate: Date.parse('2028-01-13T23:59:59.999Z'),
};

async function renderInput(overrides: Partial<DateTimeInputProps> = {}) {
    const onChange = jest.fn();
    await renderAsync(
        <NativeDateTimeInput mode="datetime" value={VALUE} uses24HourClock onChange={onChange} {...overrides} />,
    );
    return { onChange };
}

describeOnPlatform('ios', () => {
    it('shows a dark inline calendar in the accent color', async () => {
        await renderInput();

        expect(screen.root.props).toMatchObject({
            date: VALUE,
            mode: 'datetime',
            displayIOS: 'inline',
            themeVariant: 'dark',
            accentColor: '#9f6efa',
        });
    });

    it('shows a spinner for a time of day', async () => {
        await renderInput({ mode: 'time' });

        expect(screen.root.props).toMatchObject({ mode: 'time', displayIOS: 'spinner' });
    });

    it('limits its width to its parent', async () => {
        await renderInput();

        expect(screen.root).toHaveStyle({ maxWidth: '100%' });
    });

    it('widens the bounds to whole days', async () => {
        await renderInput(TIME_BOUNDS);

        expect(screen.root.props).toMatchObject(DAY_BOUNDS);
    });

    it('reports a picked time with zero seconds', async () => {
        const { onChange } = await renderInput();

        await fireEventAsync(screen.root, 'change', { nativeEvent: { timestamp: Date.parse('2027-01-20T08:15:42Z') } });

        expect(onChange).toHaveBeenCalledWith(Date.parse('2027-01-20T08:15:00Z'));
    });
});

describeOnPlatform('android', () => {
    function pressRow(name: RegExp): Promise<unknown> {
        return fireEventAsync.press(screen.getByRole('button', { name }));
    }

    beforeEach(() => {
        dateDialog.open.mockReset().mockResolvedValue({ action: 'dismissedAction' });
        timeDialog.open.mockReset().mockResolvedValue({ action: 'dismissedAction' });
    });

    it('shows the date', async () => {
        await renderInput();

        expect(screen.getByRole('button', { name: 'Date, Thu 14 Jan 2027' })).toBeOnTheScreen();
    });

    it.each([
        { uses24HourClock: true, expected: '15:30' },
        { uses24HourClock: false, expected: '3:30 PM' },
    ])('shows the time as $expected', async ({ uses24HourClock, expected }) => {
        await renderInput({ uses24HourClock });

        expect(screen.getByText(expected)).toBeOnTheScreen();
    });

    it('shows no date for a time of day', async () => {
        await renderInput({ mode: 'time' });

        expect(screen.queryByText('Date')).toBeNull();
    });

    it('widens the bounds of the date dialog to whole days', async () => {
        await renderInput(TIME_BOUNDS);

        await pressRow(/^Date/);

        expect(dateDialog.open).toHaveBeenCalledWith(expect.objectContaining(DAY_BOUNDS));
    });

    it.each([true, false])('opens the time dialog with is24Hour %s', async (is24Hour) => {
        await renderInput({ uses24HourClock: is24Hour });

        await pressRow(/^Time/);

        expect(timeDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: VALUE, is24Hour }));
    });

    it('reports a picked date', async () => {
        dateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: Date.parse('2027-01-20T15:30:00Z') });
        const { onChange } = await renderInput();

        await pressRow(/^Date/);

        expect(onChange).toHaveBeenCalledWith(Date.parse('2027-01-20T15:30:00Z'));
    });

    it('reports a picked time', async () => {
        timeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp: Date.parse('2027-01-14T08:15:00Z') });
        const { onChange } = await renderInput();

        await pressRow(/^Time/);

        expect(onChange).toHaveBeenCalledWith(Date.parse('2027-01-14T08:15:00Z'));
    });

    it('reports nothing when a dialog is canceled', async () => {
        const { onChange } = await renderInput();

        await pressRow(/^Date/);

        expect(onChange).not.toHaveBeenCalled();
    });
});
