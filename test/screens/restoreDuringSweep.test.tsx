import { DAY_MS } from '../../utils/durations';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton, pressRow } from '../support/userActions';

it('restores an item whose retention period ends while its sheet is open', async () => {
    const app = await renderApp(async ({ itemService, saveLink }) => {
        const item = await saveLink({ title: 'Tides' });
        await itemService.completeItems([item.id]);
    });
    await openTab('Done');
    await pressRow('Tides');
    await pressButton('Restore to inbox');
    await app.setForeground(false);
    await app.advanceClock(8 * DAY_MS);
    await app.setForeground(true);

    await pressButton(/^Tonight/);

    expect(await app.listItems()).toMatchObject([{ title: 'Tides' }]);
});
