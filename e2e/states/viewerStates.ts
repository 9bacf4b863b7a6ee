import { HOUR_MS } from '../../utils/durations';
import { openContent, seedUpcomingItems } from '../support/appActions';
import { dragElement } from '../support/gestures';
import { getButton, getInboxRow } from '../support/locators';
import { buildPdfFile, encodeFile, MAX_LENGTH_TEXT } from '../support/contentBuilders';
import type { ScreenState, StateContext } from './screenState';

/** Opens the sample item whose title contains `title`, then presses `buttonNames` in order. */
async function openSample({ page, devControls }: StateContext, title: string, buttonNames: (string | RegExp)[] = []) {
    await devControls.seedSampleItems();
    await getInboxRow(page, title).click();
    for (const name of buttonNames) await getButton(page, name).click();
}

function buildLinkState(name: string, buttonNames: (string | RegExp)[], expectedText: string): ScreenState {
    return { name, expectedText, enterState: (context) => openSample(context, 'tower clock', buttonNames) };
}

async function openLockedPdf(context: StateContext) {
    await openContent(context, {
        files: [await buildPdfFile({ pageCount: 1, password: 'secret' })],
    });
}

export const VIEWER_STATES: ScreenState[] = [
    buildLinkState('viewer-link', [], 'Open in browser'),
    buildLinkState('viewer-menu', ['More actions'], 'Rename'),
    buildLinkState('viewer-rename', ['More actions', 'Rename'], 'Cancel'),
    buildLinkState('viewer-keep-longer', ['More actions', /^Keep longer/], 'Never expire'),
    buildLinkState('viewer-delete-confirmation', ['Delete'], 'Delete this item?'),
    buildLinkState('snooze-presets', ['Snooze'], 'Snooze until'),
    buildLinkState('snooze-custom', ['Snooze', 'Custom'], 'Confirm'),
    {
        name: 'viewer-link-failed',
        expectedError: /url/i,
        expectedText: /You can copy the link instead/,
        async enterState(context) {
            await context.devControls.setFaults({ failsOpenUrl: true });
            await openSample(context, 'tower clock', ['Open in browser']);
        },
    },
    { name: 'viewer-text', expectedText: /^Saved today/, enterState: (context) => openSample(context, 'white beans') },
    {
        name: 'viewer-long-text',
        expectedText: /^Saved today/,
        enterState: (context) => openContent(context, { text: MAX_LENGTH_TEXT }),
    },
    { name: 'viewer-image', expectedText: 'Snooze', enterState: (context) => openSample(context, 'hallway') },
    {
        name: 'viewer-image-zoomed',
        expectedText: 'Snooze',
        async enterState(context) {
            await openSample(context, 'hallway');
            await context.page.getByRole('img', { name: 'Print for the hallway' }).dblclick({ delay: 30 });
        },
    },
    { name: 'viewer-pdf', expectedText: '1 / 3', enterState: (context) => openSample(context, 'Lake Arven') },
    {
        name: 'viewer-pdf-loading',
        expectedText: 'Opening PDF',
        async enterState(context) {
            await context.devControls.setFaults({ stallsPdfLoad: true });
            await openSample(context, 'Lake Arven');
        },
    },
    { name: 'viewer-pdf-password', expectedText: 'This PDF is locked', enterState: openLockedPdf },
    {
        name: 'viewer-pdf-wrong-password',
        expectedText: 'Wrong password. Try again.',
        async enterState(context) {
            await openLockedPdf(context);
            await context.page.getByLabel('Password').fill('incorrect');
            await getButton(context.page, 'Unlock').click();
        },
    },
    {
        name: 'viewer-undisplayable',
        expectedText: "Can't show this file",
        enterState: (context) =>
            openContent(context, { files: [encodeFile('Scan 14.pdf', 'application/pdf', '%PDF-1.7 truncated')] }),
    },
    {
        name: 'viewer-file-missing',
        expectedText: 'File no longer available',
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            for (const path of await devControls.listStoredFiles()) await devControls.removeStoredFile(path);
            await getInboxRow(page, 'Lake Arven').click();
        },
    },
    {
        name: 'viewer-item-removed',
        expectedText: 'This item is no longer in your inbox',
        async enterState({ page, devControls }) {
            await seedUpcomingItems(devControls, [{ text: 'Call the bike shop' }]);
            await devControls.advanceClock(3 * HOUR_MS);
            const [notification] = await devControls.listPresentedNotifications();
            await dragElement(getInboxRow(page, 'bike shop'), { x: -140 });
            await getButton(page, 'Undo').waitFor();
            await devControls.respondToNotification(notification.notificationId, 'tap');
        },
    },
    {
        name: 'review',
        expectedText: '2 of 2',
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await getButton(page, 'Review').click();
            await getButton(page, 'Skip').click();
        },
    },
];
