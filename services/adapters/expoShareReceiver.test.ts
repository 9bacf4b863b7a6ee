import {
    deliverNewIntent,
    describeOnPlatform,
    flushPromises,
    openAppLink,
    sendShare,
    setAppState,
    shareIntent,
} from '../../test/nativeMocks';
import type { IncomingShare } from '../interfaces/sharing';
import { createExpoShareReceiver } from './expoShareReceiver';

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

    it('follows the error of a failed copy with the file', async () => {
        sendShare({ files: [{ contentUri: 'content://media/1', filePath: null }] });

        expect(await collectShares()).toMatchObject([
            PROVISIONAL_SHARE,
            { payload: { files: [{ uri: 'content://media/1' }] }, isProvisional: false },
        ]);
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
