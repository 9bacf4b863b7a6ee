import {
    deliverNewIntent,
    describeOnPlatform,
    nativeModules,
    openAppLink,
    sendShare,
    setAppState,
    shareIntent,
    writePipe,
} from '../../test/nativeMocks';
import { flushPromises } from '../../test/support/flushPromises';
import type { IncomingShare } from '../interfaces/sharing';
import { createExpoShareReceiver } from './expoShareReceiver';

const DOCUMENT_URI = 'content://com.example.cloud/document/1';
const TEXT_SHARE = { payload: { text: 'Buy milk' }, isProvisional: false };
const PROVISIONAL_SHARE = { payload: {}, isProvisional: true };

/** Returns an array that receives every share from now on. */
async function collectShares(shareReceiver = createExpoShareReceiver()): Promise<IncomingShare[]> {
    const shares: IncomingShare[] = [];
    shareReceiver.subscribeToShares((share) => shares.push(share));
    await flushPromises();
    return shares;
}

it('reports nothing on a launch without a share', async () => {
    expect(await collectShares()).toEqual([]);
});

it('reports the share that started the app', async () => {
    sendShare({ text: 'Buy milk' });

    expect(await collectShares()).toEqual([TEXT_SHARE]);
});

it('keeps a share that arrives between two subscriptions for the second one', async () => {
    const shareReceiver = createExpoShareReceiver();
    const unsubscribe = shareReceiver.subscribeToShares(jest.fn());
    await flushPromises();

    unsubscribe();
    sendShare({ text: 'Buy milk' });
    await flushPromises();

    expect(await collectShares(shareReceiver)).toEqual([TEXT_SHARE]);
});

it('does not report a share again after a runtime reload', async () => {
    sendShare({ text: 'Buy milk' });
    await collectShares();

    expect(await collectShares()).toEqual([]);
});

it('does not report a share again on return to the foreground', async () => {
    sendShare({ text: 'Buy milk' });
    const shares = await collectShares();

    setAppState('background');
    setAppState('active');
    await flushPromises();

    expect(shares).toEqual([TEXT_SHARE]);
});

describe('hasPendingShare', () => {
    it('is true before the subscription', () => {
        sendShare({ text: 'Buy milk' });

        expect(createExpoShareReceiver().hasPendingShare()).toBe(true);
    });

    it('is true while the library reads the share', () => {
        const shareReceiver = createExpoShareReceiver();
        sendShare({ text: 'Buy milk' });

        shareReceiver.subscribeToShares(jest.fn());

        expect(shareReceiver.hasPendingShare()).toBe(true);
    });

    it('is false once the share has been reported', async () => {
        const shareReceiver = createExpoShareReceiver();
        sendShare({ text: 'Buy milk' });

        await collectShares(shareReceiver);

        expect(shareReceiver.hasPendingShare()).toBe(false);
    });
});

describeOnPlatform('android', () => {
    it('reports a share that reaches the open capture activity', async () => {
        const shares = await collectShares();

        deliverNewIntent({ text: 'Buy milk' });

        expect(shares).toEqual([TEXT_SHARE]);
    });

    it('reports a blank share as a provisional empty payload', async () => {
        sendShare({ text: ' ' });

        expect(await collectShares()).toEqual([PROVISIONAL_SHARE]);
    });

    it('reports an intent that the library cannot read as a provisional empty payload', async () => {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        jest.spyOn(nativeModules.ExpoShareIntentModule, 'getShareIntent').mockRejectedValue(new Error('Bad parcel'));

        expect(await collectShares()).toEqual([PROVISIONAL_SHARE]);
    });

    it.each([
        ['a cloud document, which the library does not copy', '/document/1'],
        ['a file that the library failed to copy', null],
    ])('reports only a cached copy of %s', async (_description, filePath) => {
        sendShare({ files: [{ contentUri: writePipe(DOCUMENT_URI), filePath }] });

        expect(await collectShares()).toMatchObject([
            { payload: { files: [{ uri: expect.stringContaining('/cache/ContentCopies/') }] }, isProvisional: false },
        ]);
    });

    it('has a pending share while it copies a document', async () => {
        const shareReceiver = createExpoShareReceiver();
        await collectShares(shareReceiver);

        deliverNewIntent({ files: [{ contentUri: writePipe(DOCUMENT_URI), filePath: null }] });

        expect(shareReceiver.hasPendingShare()).toBe(true);
    });

    it('reports nothing to a listener that unsubscribed during the copy', async () => {
        const listener = jest.fn();
        const unsubscribe = createExpoShareReceiver().subscribeToShares(listener);
        deliverNewIntent({ files: [{ contentUri: writePipe(DOCUMENT_URI), filePath: null }] });

        unsubscribe();
        await flushPromises();

        expect(listener).not.toHaveBeenCalled();
    });

    it('reports nothing to the root of the previous capture activity', async () => {
        const shareReceiver = createExpoShareReceiver();
        const previousShares = await collectShares(shareReceiver);

        sendShare({ text: 'Buy milk' });
        await collectShares(shareReceiver);

        expect(previousShares).toEqual([]);
    });

    it('keeps reporting when the root of the previous capture activity unsubscribes late', async () => {
        const shareReceiver = createExpoShareReceiver();
        const unsubscribePrevious = shareReceiver.subscribeToShares(jest.fn());
        const shares = await collectShares(shareReceiver);

        unsubscribePrevious();
        deliverNewIntent({ text: 'Buy milk' });

        expect(shares).toEqual([TEXT_SHARE]);
    });
});

describeOnPlatform('ios', () => {
    it('reports a share that arrives while the app runs', async () => {
        const shares = await collectShares();

        sendShare({ text: 'Buy milk' });
        await flushPromises();

        expect(shares).toEqual([TEXT_SHARE]);
    });

    it('removes a reported share from the user defaults of the App Group', async () => {
        sendShare({ text: 'Buy milk' });

        await collectShares();

        expect(shareIntent.storedShare).toBeNull();
    });

    it.each(['soonbox:///inbox', 'soonbox://dataUrl=soonboxShareKey#other'])('ignores the link %s', async (url) => {
        openAppLink(url);

        expect(await collectShares()).toEqual([]);
    });
});
