export const definedTasks = new Map();
export const defineTask = (name, work) => void definedTasks.set(name, work);
