import { createEventEmitter, type Unsubscribe } from './eventEmitter';

export interface LeaseRegistry<Value> {
    /** Registers `value` until the returned idempotent function is called. One value can have several leases. */
    acquireLease(value: Value): () => void;
    listLeasedValues(): Value[];
    hasLeases(): boolean;
    subscribeToReleases(listener: () => void): Unsubscribe;
}

export function createLeaseRegistry<Value = void>(): LeaseRegistry<Value> {
    const leases = new Set<{ value: Value }>();
    const releases = createEventEmitter();
    return {
        acquireLease(value) {
            const lease = { value };
            leases.add(lease);
            return () => {
                if (leases.delete(lease)) releases.emit();
            };
        },
        listLeasedValues: () => [...leases].map(({ value }) => value),
        hasLeases: () => leases.size > 0,
        subscribeToReleases: releases.subscribe,
    };
}
