import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The state of a screen's sheet or dialog. It returns to `closedValue` when a notification tap leaves the screen. */
export function useOverlayState<Value>(closedValue: Value) {
    const [value, setValue] = useState(closedValue);
    // A tab gets no blur event when the tab changes and a screen is pushed in the same render.
    const isFocused = useIsFocused();
    if (!isFocused && value !== closedValue) setValue(closedValue);
    return [value, setValue] as const;
}
