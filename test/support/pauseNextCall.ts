type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/**
 * Lets the next call of `target[methodName]` take effect, but delays its result. Resolves, once that has happened,
 * with the function that resumes the caller.
 */
export function pauseNextCall<Name extends string>(
    target: Record<Name, AsyncMethod>,
    methodName: Name,
): Promise<() => void> {
    const originalMethod = target[methodName];
    return new Promise((reportPause) => {
        target[methodName] = async (...parameters) => {
            target[methodName] = originalMethod;
            const result = await originalMethod.apply(target, parameters);
            await new Promise<void>((resumeCall) => reportPause(resumeCall));
            return result;
        };
    });
}
