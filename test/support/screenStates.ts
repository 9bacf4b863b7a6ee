import { HOUR_MS } from '../../utils/durations';
import { renderApp, type TestApp } from './renderApp';
import { longPressRow, openTab, pressButton, pressRow, swipeRow } from './userActions';

type Step = (app: TestApp) => Promise<void>;

/** The steps from the Inbox to each state that has controls of its own. */
const STEPS_BY_STATE: Record<string, Step[]> = {
    'Inbox with a banner and Undo': [() => swipeRow('Tides', 'left')],
    search: [() => pressButton('Search')],
    'multi-select': [() => longPressRow('Tides')],
    'review of a link': [() => pressButton('Review')],
    'text viewer': [() => pressRow('Notes')],
    'image viewer': [() => pressRow('Sunset')],
    'PDF viewer': [() => pressRow('Lease')],
    'PDF password prompt': [() => pressRow('Payslip')],
    'item menu': [() => pressRow('Tides'), () => pressButton('More actions')],
    'rename dialog': [() => pressRow('Tides'), () => pressButton('More actions'), () => pressButton('Rename')],
    'snooze sheet': [() => pressRow('Tides'), () => pressButton('Snooze')],
    '"+" sheet': [() => pressButton('Add item')],
    'custom picker': [() => pressButton('Add item'), () => pressButton('Custom')],
    'capture of several files': [(app) => app.shareContent({ files: [app.addImageSource(), app.addImageSource()] })],
    'duplicate prompt': [(app) => app.shareContent({ text: 'https://news.example/a' }), () => pressButton(/^Tonight/)],
    Done: [() => swipeRow('Tides', 'right'), () => openTab('Done')],
    'Done item sheet': [() => swipeRow('Tides', 'right'), () => openTab('Done'), () => pressRow('Tides')],
    Settings: [() => openTab('Settings')],
    'weekend sheet': [() => openTab('Settings'), () => pressButton(/^This weekend/)],
    '"Delete all items" dialog': [() => openTab('Settings'), () => pressButton('Delete all items')],
};

export const SCREEN_STATE_NAMES = Object.keys(STEPS_BY_STATE);

async function saveItemOfEachKind(app: TestApp) {
    app.notifier.setPromptResult('denied');
    await app.saveLink({ url: 'https://news.example/a', title: 'Tides' });
    await app.advanceClock(HOUR_MS);
    await app.saveText({ text: 'Notes\nRead https://news.example/b' });
    await app.saveImage({ fileName: 'Sunset.png' });
    await app.savePdf({ fileName: 'Lease.pdf' });
    await app.savePdf({ fileName: 'Payslip.pdf', password: 'secret' });
}

export async function renderScreenState(stateName: string): Promise<void> {
    const steps = STEPS_BY_STATE[stateName];
    if (!steps) throw new Error(`stateName '${stateName}' is not in SCREEN_STATE_NAMES`);
    const app = await renderApp(saveItemOfEachKind);
    for (const runStep of steps) await runStep(app);
}
