import type { SampleName } from '../../dev/controls/devControlsTypes';
import { getButton } from '../support/locators';
import { buildPdfFile, encodeFile } from '../support/contentBuilders';
import type { ScreenState, StateContext } from './screenState';

function buildSampleState(name: string, sampleName: SampleName, expectedText: string | RegExp): ScreenState {
    return { name, expectedText, enterState: ({ devControls }) => devControls.shareSample(sampleName) };
}

async function sharePdfs({ devControls }: StateContext, fileCount: number) {
    const files = Array.from({ length: fileCount }, (_, index) =>
        buildPdfFile({ pageCount: index + 1 }, `Lecture ${index + 1}.pdf`),
    );
    await devControls.shareContent({ files: await Promise.all(files) });
}

async function saveSample({ page, devControls }: StateContext, sampleName: SampleName) {
    await devControls.shareSample(sampleName);
    await getButton(page, /^Tonight/).click();
}

async function openCustomPicker({ page, devControls }: StateContext) {
    await devControls.shareSample('article');
    await getButton(page, 'Custom').click();
}

const SHARE_STATES: ScreenState[] = [
    buildSampleState('capture-link', 'article', 'Save for later'),
    buildSampleState('capture-text', 'recipe', 'Save for later'),
    buildSampleState('capture-image', 'photo', 'IMG_2318.jpg'),
    buildSampleState('capture-pdf', 'itinerary', /3 pages/),
    buildSampleState('capture-some-refused', 'mixedFiles', /3 pages/),
    buildSampleState('capture-unsupported', 'audioClip', "This content type can't be saved"),
    buildSampleState('capture-too-large', 'oversizedFile', 'File too large (max 100 MB)'),
    { name: 'capture-several-files', expectedText: /2 pages/, enterState: (context) => sharePdfs(context, 8) },
    {
        name: 'capture-saving',
        expectedText: '2 of 5',
        async enterState(context) {
            await context.devControls.setFaults({ copyDelayMs: 4000 });
            await sharePdfs(context, 5);
            await getButton(context.page, /^In 1 hour/).click();
        },
    },
    {
        name: 'capture-duplicate',
        expectedText: 'Already in inbox, update time?',
        async enterState({ page, devControls }) {
            await devControls.seedSampleItems();
            await devControls.shareContent({ text: 'https://windowsill.example/herbs-for-dark-kitchens' });
            await getButton(page, /^Tonight/).click();
        },
    },
    {
        name: 'capture-text-too-long',
        expectedText: 'Text too long (max 100,000 characters)',
        enterState: ({ devControls }) => devControls.shareContent({ text: 'a'.repeat(100_001) }),
    },
    {
        name: 'capture-blank',
        expectedText: 'Nothing to save',
        enterState: ({ devControls }) => devControls.shareContent({ text: ' ' }),
    },
    {
        name: 'capture-unreadable',
        expectedText: "This file can't be read",
        enterState: ({ devControls }) =>
            devControls.shareContent({ files: [encodeFile('Receipt.pdf', 'application/pdf', '')] }),
    },
    {
        name: 'capture-not-enough-storage',
        expectedText: 'Not enough storage',
        async enterState(context) {
            await context.devControls.setFaults({ isDiskFull: true });
            await saveSample(context, 'photo');
        },
    },
    {
        name: 'capture-keyboard-open',
        expectedText: 'Title (optional)',
        hasKeyboard: true,
        async enterState({ page, devControls }) {
            await devControls.shareSample('article');
            await page.getByLabel('Title (optional)').click();
        },
    },
    {
        name: 'capture-exact-alarm-offer',
        expectedText: 'Get reminders on time',
        async enterState(context) {
            await context.devControls.setExactAlarmStatus('denied');
            await saveSample(context, 'article');
        },
    },
    { name: 'picker-valid', expectedText: 'Wed 13 Jan · 11:00', enterState: openCustomPicker },
    {
        name: 'picker-too-soon',
        expectedText: 'Pick a time at least 1 minute from now',
        async enterState(context) {
            await openCustomPicker(context);
            await context.page.getByLabel('Hour', { exact: true }).fill('08');
        },
    },
    {
        name: 'picker-too-far',
        expectedText: 'Pick a time within the next 365 days',
        async enterState(context) {
            await openCustomPicker(context);
            for (let monthCount = 0; monthCount < 12; monthCount += 1)
                await getButton(context.page, 'Next month').click();
            await getButton(context.page, 'Thursday 13 January 2028').click();
        },
    },
];

const ADD_BUTTON_STATES: ScreenState[] = [
    {
        name: 'add-clipboard-link',
        expectedText: 'tides.example',
        async enterState({ page, devControls }) {
            await devControls.setClipboardText('https://tides.example/january');
            await getButton(page, 'Add item').click();
        },
    },
    {
        name: 'add-empty-clipboard',
        expectedText: 'Link or text',
        enterState: ({ page }) => getButton(page, 'Add item').click(),
    },
    {
        name: 'add-discard-question',
        expectedText: 'Discard what you typed?',
        async enterState({ page }) {
            await getButton(page, 'Add item').click();
            await page.getByLabel('Link or text').fill('Ask Mara about the ferry times');
            await getButton(page, 'Close').click();
        },
    },
];

export const CAPTURE_STATES: ScreenState[] = [
    ...SHARE_STATES.map((state): ScreenState => ({ ...state, resetOptions: { platform: 'android' } })),
    ...ADD_BUTTON_STATES,
];
