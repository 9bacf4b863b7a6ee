import type { IncomingShare, ShareReceiver } from '../../services/interfaces/sharing';
import type { SharePayload } from '../../utils/captureTypes';
import { createEventEmitter } from '../../utils/eventEmitter';

export interface FakeShareReceiver extends ShareReceiver {
    /** The share stays pending until there is a listener. */
    emitShare(payload: SharePayload, isProvisional?: boolean): void;
}

export function createFakeShareReceiver(): FakeShareReceiver {
    const arrivals = createEventEmitter();
    const pendingShares: IncomingShare[] = [];

    return {
        subscribeToShares(listener) {
            function reportPendingShares() {
                for (const share of pendingShares.splice(0)) listener(share);
            }
            reportPendingShares();
            return arrivals.subscribe(reportPendingShares);
        },
        hasPendingShare: () => pendingShares.length > 0,
        emitShare(payload, isProvisional = false) {
            pendingShares.push({ payload, isProvisional });
            arrivals.emit();
        },
    };
}
