import { createCaptureQueueStore, type CaptureInput } from './captureQueueStore';

function createTestQueue() {
    const endedTexts: unknown[] = [];
    const { getState } = createCaptureQueueStore(
        ({ text }) =>
            () =>
                endedTexts.push(text),
    );
    return {
        getState,
        endedTexts,
        enqueueText: (text: string, source: CaptureInput['source'] = 'share') =>
            getState().enqueueRequest({ payload: { text }, source }),
        listQueuedTexts: () => getState().requests.map(({ payload }) => payload.text),
    };
}

it('ends only the first request when it finishes', () => {
    const { endedTexts, enqueueText, getState, listQueuedTexts } = createTestQueue();
    enqueueText('first');
    enqueueText('second');

    getState().finishActiveRequest('saved');

    expect(listQueuedTexts()).toEqual(['second']);
    expect(endedTexts).toEqual(['first']);
});

it('records the outcome of a finished request', () => {
    const { enqueueText, getState } = createTestQueue();
    enqueueText('first');

    getState().finishActiveRequest('saved');

    expect(getState().lastOutcome).toBe('saved');
});

it('replaces a provisional share with the next request', () => {
    const { endedTexts, enqueueText, listQueuedTexts } = createTestQueue();
    enqueueText('first');
    enqueueText('provisional', 'provisionalShare');

    enqueueText('second');

    expect(listQueuedTexts()).toEqual(['first', 'second']);
    expect(endedTexts).toEqual(['provisional']);
});

it('keeps the waiting requests when the active one is replaced', () => {
    const { endedTexts, enqueueText, getState, listQueuedTexts } = createTestQueue();
    enqueueText('clipboard', 'manual');
    enqueueText('waiting');

    getState().replaceActiveRequest({ payload: { text: 'picked' }, source: 'manual' });

    expect(listQueuedTexts()).toEqual(['picked', 'waiting']);
    expect(endedTexts).toEqual(['clipboard']);
});

it('ends every capture when it is cleared', () => {
    const { endedTexts, enqueueText, getState } = createTestQueue();
    enqueueText('first');
    enqueueText('second');

    getState().clearRequests();

    expect(endedTexts).toEqual(['first', 'second']);
});
