import { addExpiryDays, applyExpiryRule } from './expiryRules';
import type { Item } from './itemTypes';

/** The fields that change over the life cycle of an item. */
export type ItemState = Pick<
    Item,
    'status' | 'remindAt' | 'expiresAt' | 'notifiedAt' | 'snoozeCount' | 'completedAt' | 'notificationId'
>;

/** Returns the next state, or null when the transition does not apply to `state`. */
export type ItemTransition = (state: ItemState) => ItemState | null;

export function createInitialState(remindAt: number, now: number, expiryDays: number | null): ItemState {
    return {
        status: 'active',
        remindAt,
        expiresAt: applyExpiryRule(addExpiryDays(now, expiryDays), remindAt),
        notifiedAt: null,
        snoozeCount: 0,
        completedAt: null,
        notificationId: null,
    };
}

export function applyNewTime(state: ItemState, remindAt: number): ItemState | null {
    if (state.status !== 'active') return null;
    const expiresAt = applyExpiryRule(state.expiresAt, remindAt);
    return { ...state, remindAt, expiresAt, notifiedAt: null, notificationId: null };
}

export function applySnooze(state: ItemState, remindAt: number): ItemState | null {
    return applyNewTime({ ...state, snoozeCount: state.snoozeCount + 1 }, remindAt);
}

/**
 * Keeps `notificationId`. Reconciliation clears it only if it cancels the request, so that after an undo a cancelled
 * reminder is scheduled again and a delivered one is not.
 */
export function applyCompletion(state: ItemState, completedAt: number): ItemState | null {
    return state.status === 'active' ? { ...state, status: 'completed', completedAt } : null;
}

export function revertCompletion(state: ItemState): ItemState | null {
    return state.status === 'completed' ? { ...state, status: 'active', completedAt: null } : null;
}

export function applyRestore(
    state: ItemState,
    remindAt: number,
    now: number,
    expiryDays: number | null,
): ItemState | null {
    if (state.status !== 'completed') return null;
    return { ...createInitialState(remindAt, now, expiryDays), snoozeCount: state.snoozeCount };
}

export function applyExpiryExtension(state: ItemState, dayCount: number | null, now: number): ItemState | null {
    if (state.status !== 'active' || state.expiresAt === null) return null;
    return { ...state, expiresAt: addExpiryDays(Math.max(state.expiresAt, now), dayCount) };
}
