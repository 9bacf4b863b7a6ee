import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TimeContext } from '../utils/timeLabels';
import { useAppContext } from './useAppContext';

/** Derives a value from the current time. The caller renders again only when that value changes, shallowly. */
export function useTimeSelector<Value>(selector: (timeContext: TimeContext) => Value): Value {
    return useStore(useAppContext().timeStore, useShallow(selector));
}

/** Renders the caller on every clock tick. */
export function useTimeContext(): TimeContext {
    return useStore(useAppContext().timeStore);
}
