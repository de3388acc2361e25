// Replaces expo-background-task and expo-task-manager.
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const registeredTasks = new Map<string, object>();
const executors = new Map<string, () => Promise<unknown>>();

export function defineTask(name: string, executor: () => Promise<unknown>) {
  executors.set(name, executor);
}

/** Starts a task as the operating system does. */
export function runTask(name: string) {
  const executor = executors.get(name);
  if (!executor) throw new Error(`Task "${name}" is not defined`);
  return executor();
}

export function registerTaskAsync(name: string, options: object) {
  if (!registeredTasks.has(name)) registeredTasks.set(name, options);
  return Promise.resolve();
}

export const unregisterTaskAsync = jest.fn((name: string) => {
  registeredTasks.delete(name);
  return Promise.resolve();
});

export function getTaskOptionsAsync(name: string) {
  return Promise.resolve(registeredTasks.get(name) ?? null);
}
