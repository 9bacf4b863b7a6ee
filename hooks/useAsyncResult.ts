import { useEffect, useReducer, useState } from 'react';

type AsyncResult<Value> =
    { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

/**
 * Calls `loadValue` on mount, when its identity changes, and on each call of the returned function.
 * The previous result remains until the latest call settles.
 */
export function useAsyncResult<Value>(
    loadValue: () => Promise<Value>,
    logError: (error: unknown) => void,
): [result: AsyncResult<Value>, reloadValue: () => void] {
    const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
    const [reloadCount, reloadValue] = useReducer((count: number) => count + 1, 0);

    useEffect(() => {
        let isLatestCall = true;
        loadValue().then(
            (value) => {
                if (isLatestCall) setResult({ status: 'loaded', value });
            },
            (error: unknown) => {
                logError(error);
                if (isLatestCall) setResult({ status: 'failed', error });
            },
        );
        return () => {
            isLatestCall = false;
        };
    }, [loadValue, logError, reloadCount]);

    return [result, reloadValue];
}
