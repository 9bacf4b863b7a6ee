import { screen } from '@testing-library/react-native';
import type { Item } from '../../utils/itemTypes';
import { renderApp, type TestApp } from '../support/renderApp';
import { getHeading, listRowTitles } from '../support/screenQueries';
import { enterText, openTab, pressButton } from '../support/userActions';

const NON_LINK_FIELDS = { url: null, sourceHost: null };

const ITEM_FIELDS: Partial<Item>[] = [
    { title: 'Köln' },
    { title: 'Москва' },
    { title: '東京の天気予報' },
    { title: '北京烤鸭食谱' },
    { title: '50% off' },
    { title: 'snake_case' },
    { title: 'Tides', url: 'https://news.example/oceanography' },
    { title: 'Lease', kind: 'pdf', fileName: 'contract.pdf', ...NON_LINK_FIELDS },
    { title: 'Notes', kind: 'text', text: `${'filler '.repeat(10_000)}marzipan`, ...NON_LINK_FIELDS },
];

describe.each([
    ['Inbox', {}],
    ['Done', { status: 'completed', completedAt: Date.parse('2027-01-13T09:00:00Z') }],
] as const)('in %s', (tabName, statusFields) => {
    const searchLabel = `Search ${tabName}`;
    let app: TestApp;

    beforeEach(async () => {
        app = await renderApp((app) =>
            app.seedItems(ITEM_FIELDS.length, (index) => ({ ...ITEM_FIELDS[index], ...statusFields })),
        );
        await openTab(tabName);
        await pressButton('Search');
    });

    async function searchTitles(query: string) {
        await enterText(searchLabel, query);
        return listRowTitles();
    }

    it('ignores case and accents in any script', async () => {
        expect(await searchTitles('koln')).toEqual(['Köln']);
        expect(await searchTitles('москва')).toEqual(['Москва']);
    });

    it('finds substrings in Japanese and Chinese', async () => {
        expect(await searchTitles('天気')).toEqual(['東京の天気予報']);
        expect(await searchTitles('烤鸭')).toEqual(['北京烤鸭食谱']);
    });

    it('treats SQL wildcards as text', async () => {
        expect(await searchTitles('%')).toEqual(['50% off']);
        expect(await searchTitles('_')).toEqual(['snake_case']);
    });

    it('matches the URL, the file name and the full text', async () => {
        expect(await searchTitles('oceanog')).toEqual(['Tides']);
        expect(await searchTitles('contract')).toEqual(['Lease']);
        expect(await searchTitles('marzipan')).toEqual(['Notes']);
    });

    it('shows "No results" when nothing matches', async () => {
        await enterText(searchLabel, 'zebra');

        expect(getHeading('No results')).toBeOnTheScreen();
    });

    it('lists every item again when it is closed', async () => {
        await enterText(searchLabel, 'koln');

        await pressButton('Close search');

        expect(listRowTitles()).toHaveLength(9);
    });

    it('reports a failed query', async () => {
        jest.spyOn(app.itemService, 'searchItemIds').mockRejectedValue(new Error('disk I/O error'));

        await enterText(searchLabel, 'koln');

        expect(screen.getByText("Couldn't search")).toBeOnTheScreen();
    });
});
