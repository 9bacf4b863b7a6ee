export interface TaskTracker {
    /** Logs a rejection of `task`. The returned promise never rejects, so callers need not await it. */
    trackTask(task: Promise<unknown>): Promise<void>;
    /** Also waits for tasks that start in the meantime. A tracked task must not await it. */
    waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(logError: (error: unknown) => void): TaskTracker {
    const runningTasks = new Set<Promise<void>>();
    return {
        trackTask(task) {
            const trackedTask: Promise<void> = task
                .then(() => undefined, logError)
                .finally(() => runningTasks.delete(trackedTask));
            runningTasks.add(trackedTask);
            return trackedTask;
        },
        async waitUntilIdle() {
            while (runningTasks.size > 0) await Promise.all(runningTasks);
        },
    };
}
