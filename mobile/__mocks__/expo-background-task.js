import { definedTasks } from 'expo-task-manager';

// Jest uses this stand-in for every test. `scheduler` is the part of the phone that decides when a task runs.
export const scheduler = {
  registered: new Map(),
  runTasks: () => Promise.all([...scheduler.registered.keys()].map((name) => definedTasks.get(name)())),
};

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name, options) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  scheduler.registered.set(name, options);
}

export const unregisterTaskAsync = async (name) => void scheduler.registered.delete(name);
