import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { getRow } from '../support/screenQueries';
import { dispatchEvent, enterText, openTab, pressButton, swipeRow } from '../support/userActions';

const announceForAccessibility = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

let app: TestApp;

beforeEach(async () => {
    app = await renderApp((app) => app.saveLink({ title: 'Tides' }));
});

describe('Inbox row', () => {
    function performRowAction(actionLabel: string) {
        const row = getRow('Tides');
        const actions: { name: string; label: string }[] = row.props.accessibilityActions;
        const actionName = actions.find(({ label }) => label === actionLabel)?.name;
        return dispatchEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
    }

    it('has a label with its title, kind, source, reminder and expiry', () => {
        expect(getRow('Tides')).toHaveAccessibleName('Tides, Link, news.example, Today · 11:00, expires in 7 days');
    });

    it.each([
        ['Complete', 'Completed “Tides”'],
        ['Delete', 'Deleted “Tides”'],
        ['Select', '1 selected'],
    ])('offers %s as an accessibility action', async (actionLabel, expectedText) => {
        await performRowAction(actionLabel);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});

describe('announcements', () => {
    it('include a success toast', async () => {
        await app.shareContent({ text: 'Milk' });

        await pressButton(/^Tonight/);

        expect(announceForAccessibility).toHaveBeenCalledWith('Saved. Tonight · 20:00');
    });

    it('include an error toast', async () => {
        jest.spyOn(app.itemService, 'completeItems').mockRejectedValue(new Error('disk I/O error'));

        await swipeRow('Tides', 'right');

        expect(announceForAccessibility).toHaveBeenCalledWith("Couldn't complete. Please try again.");
    });

    it('include the Undo snackbar', async () => {
        await swipeRow('Tides', 'left');

        expect(announceForAccessibility).toHaveBeenCalledWith('Deleted “Tides”');
    });
});

describe('focus', () => {
    it('cannot reach the screen behind a sheet', async () => {
        await pressButton('Add item');

        expect(screen.getByText('Tides', { includeHiddenElements: true })).not.toBeVisible();
    });

    it('cannot reach the sheet behind a dialog', async () => {
        await pressButton('Add item');
        await enterText('Link or text', 'Milk');

        await pressButton('Close');

        const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
        expect(labels).toEqual(['Cancel', 'Discard']);
    });
});

it('reports the selected tab', async () => {
    await openTab('Done');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Done');
});
