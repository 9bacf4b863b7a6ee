import { screen } from '@testing-library/react-native';

export type ScreenElement = ReturnType<typeof screen.getByRole>;

const ROW_TEST_ID = /^(inbox|done)-row$/;

/** A row's accessibility label starts with its title, followed by a comma. */
function getRowTitle(row: ScreenElement): string {
    return row.props.accessibilityLabel.split(', ')[0];
}

export function getTextContent(node: ScreenElement | string): string {
    return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getButton(name: string | RegExp): ScreenElement {
    return screen.getByRole('button', { name });
}

export function getHeading(name: string): ScreenElement {
    return screen.getByRole('heading', { name });
}

export function getRow(title: string): ScreenElement {
    const row = screen.queryAllByTestId(ROW_TEST_ID).find((candidate) => getRowTitle(candidate) === title);
    if (!row) throw new Error(`No row has title '${title}'; row titles are ${JSON.stringify(listRowTitles())}`);
    return row;
}

/** FlashList recycles its cells, so the tree order of list entries differs from their order on screen. */
function getListIndex(element: ScreenElement | null): number {
    if (!element) return -1;
    return element.props.layout === undefined ? getListIndex(element.parent) : (element.props.index ?? -1);
}

function sortByListIndex(elements: ScreenElement[]): ScreenElement[] {
    return elements.sort((first, second) => getListIndex(first) - getListIndex(second));
}

/** Returns the titles of the mounted rows of the list in front, from top to bottom. */
export function listRowTitles(): string[] {
    return sortByListIndex(screen.queryAllByTestId(ROW_TEST_ID)).map(getRowTitle);
}

/** Returns the section headings and row titles of the list in front, from top to bottom. */
export function listEntryTitles(): string[] {
    const rows = screen.queryAllByTestId(ROW_TEST_ID);
    const headings = screen.queryAllByRole('heading').filter((heading) => getListIndex(heading) >= 0);
    return sortByListIndex([...headings, ...rows]).map((entry) =>
        rows.includes(entry) ? getRowTitle(entry) : getTextContent(entry),
    );
}

export function listTimeButtonLabels(): string[] {
    const name = /^(In 1 hour|This afternoon|Tonight|Tomorrow|This weekend|Custom)/;
    return screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}
