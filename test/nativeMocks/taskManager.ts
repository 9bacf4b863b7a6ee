import { createMockState, createNativeModule } from './nativeModule';

type TaskType = 'background' | 'notification';

export const taskManager = createMockState(() => ({
    registeredTasks: new Map<TaskType, { taskName: string; options?: object }>(),
    finishTask: (_result: unknown) => {},
}));

const taskManagerModule = createNativeModule({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name: string) =>
        [...taskManager.registeredTasks.values()].some(({ taskName }) => taskName === name),
    notifyTaskFinishedAsync: async (_taskName: string, { result }: { result: unknown }) =>
        taskManager.finishTask(result),
});

/** Resolves with the task's result when JavaScript reports it as finished. The system can then end the process. */
export function executeTask(taskType: TaskType, data: unknown = {}): Promise<unknown> {
    const task = taskManager.registeredTasks.get(taskType);
    if (!task) throw new Error(`No task is registered for taskType ${taskType}`);
    return new Promise((resolve) => {
        taskManager.finishTask = resolve;
        const executionInfo = { eventId: '1', taskName: task.taskName };
        taskManagerModule.emit(taskManagerModule.EVENT_NAME, { data, error: null, executionInfo });
    });
}

function createTaskConsumer(taskType: TaskType) {
    return {
        async registerTaskAsync(taskName: string, options?: object) {
            taskManager.registeredTasks.set(taskType, { taskName, options });
        },
    };
}

const BACKGROUND_TASK_STATUS_AVAILABLE = 2;

export const taskManagerModules = {
    ExpoTaskManager: taskManagerModule,
    ExpoBackgroundTask: {
        ...createTaskConsumer('background'),
        getStatusAsync: async () => BACKGROUND_TASK_STATUS_AVAILABLE,
    },
    ExpoBackgroundNotificationTasksModule: createTaskConsumer('notification'),
};
