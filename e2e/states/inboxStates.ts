import { DAY_MS } from '../../utils/durations';
import { seedUpcomingItems } from '../support/appActions';
import { dragElement, longPressElement, startDrag } from '../support/gestures';
import { getButton, getInboxRow, getTab } from '../support/locators';
import type { ScreenState, StateContext } from './screenState';

async function searchSampleItems({ page, devControls }: StateContext, query: string) {
    await devControls.seedSampleItems();
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill(query);
    await getInboxRow(page, 'tower clock').waitFor({ state: 'hidden' });
}

export const INBOX_STATES: ScreenState[] = [
    { name: 'inbox', expectedText: 'Due now', enterState: ({ devControls }) => devControls.seedSampleItems() },
    { name: 'inbox-zero', expectedText: 'Inbox zero' },
    {
        name: 'inbox-never-expires',
        resetOptions: { uses24HourClock: false },
        expectedText: 'Upcoming',
        async enterState({ page, devControls }) {
            await getTab(page, 'Settings').click();
            await page.getByRole('radio', { name: 'Never' }).click();
            await seedUpcomingItems(devControls, [
                { text: 'https://tides.example/january' },
                { text: 'Call the bike shop' },
            ]);
        },
    },
    {
        name: 'inbox-unusual-titles',
        expectedText: 'Upcoming',
        enterState: ({ devControls }) =>
            seedUpcomingItems(devControls, [
                {
                    text: 'https://reports.planning-department.northern-district.council.example/2027',
                    title: 'A very long report on everything that the planning department did last year, with appendices',
                },
                { text: '🎉 Party list 🎈🎂\nBalloons, candles and a cake for twelve' },
                { text: 'https://akhbar.example/qahwa', title: 'كيف تحضّر القهوة العربية في المنزل' },
                { text: '東京の喫茶店めぐり\n神保町と高円寺のおすすめ' },
                { text: 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft' },
            ]),
    },
    {
        name: 'inbox-swipe-complete',
        expectedText: 'Complete',
        isDragging: true,
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await startDrag(getInboxRow(page, 'tower clock'), { x: 130 });
        },
    },
    {
        name: 'inbox-swipe-delete',
        expectedText: 'Delete',
        isDragging: true,
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await startDrag(getInboxRow(page, 'Lake Arven'), { x: -130 });
        },
    },
    {
        name: 'inbox-undo',
        expectedText: 'Undo',
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await dragElement(getInboxRow(page, 'Lake Arven'), { x: -140 });
        },
    },
    {
        name: 'inbox-reminders-off',
        expectedText: 'Reminders are off',
        async enterState({ devControls }) {
            await devControls.seedSampleItems();
            await devControls.setPermissionStatus('denied');
        },
    },
    {
        name: 'inbox-reminders-late',
        resetOptions: { platform: 'android' },
        expectedText: 'Reminders may be late',
        async enterState({ devControls }) {
            await devControls.seedSampleItems();
            await devControls.setExactAlarmStatus('denied');
        },
    },
    {
        name: 'inbox-expired-notice',
        expectedText: '2 items expired',
        async enterState({ devControls }) {
            await devControls.seedSampleItems();
            await devControls.advanceClock(5.5 * DAY_MS);
            await devControls.relaunchApp();
        },
    },
    { name: 'inbox-search', expectedText: 'Upcoming', enterState: (context) => searchSampleItems(context, 'kitchen') },
    {
        name: 'inbox-search-no-results',
        expectedText: 'No results',
        enterState: (context) => searchSampleItems(context, 'zeppelin'),
    },
    {
        name: 'inbox-multi-select',
        expectedText: '2 selected',
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await longPressElement(getInboxRow(page, 'tower clock'));
            await getInboxRow(page, 'hallway').click();
        },
    },
];
