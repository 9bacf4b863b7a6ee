import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, listTimeButtonLabels } from '../support/screenQueries';
import { enterText, longPressRow, openTab, pressButton, pressRow, runInteraction } from '../support/userActions';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

function pressSystemBack() {
    return runInteraction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(() => renderApp((app) => app.saveLink({ title: 'Tides' })));

it('leaves the app from the Inbox', async () => {
    await pressSystemBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
});

it.each([
    ['the viewer', () => pressRow('Tides')],
    ['another tab', () => openTab('Settings')],
    ['search', () => pressButton('Search')],
    ['multi-select', () => longPressRow('Tides')],
    ['the capture sheet', () => pressButton('Add item')],
])('returns to the Inbox from %s', async (_state, openState) => {
    await openState();

    await pressSystemBack();

    expect(getHeading('Inbox')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
});

it.each(['Snooze', 'Delete'])('closes only the overlay that %s opened in the viewer', async (buttonName) => {
    await pressRow('Tides');
    await pressButton(buttonName);

    await pressSystemBack();

    expect(getButton('Open in browser')).toBeOnTheScreen();
});

it('returns from the custom picker to the presets', async () => {
    await pressButton('Add item');
    await pressButton('Custom');

    await pressSystemBack();

    expect(listTimeButtonLabels()).toHaveLength(6);
});

it('asks before it discards typed text', async () => {
    await pressButton('Add item');
    await enterText('Link or text', 'Milk');

    await pressSystemBack();

    expect(getHeading('Discard what you typed?')).toBeOnTheScreen();
});

it('returns from a search result to the same search', async () => {
    await pressButton('Search');
    await enterText('Search Inbox', 'tid');
    await pressRow('Tides');

    await pressSystemBack();

    expect(screen.getByLabelText('Search Inbox')).toHaveDisplayValue('tid');
});
