import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** The state of a screen's sheet or dialog. It returns to `closedValue` when a notification tap leaves the screen. */
export function useOverlayState<Value>(closedValue: Value) {
    const [value, setValue] = useState(closedValue);
    useFocusEffect(useCallback(() => () => setValue(closedValue), [closedValue]));
    return [value, setValue] as const;
}
