/** Lets this process exchange events with the other processes that use the same database. */
export interface Cluster {
  peerCount(): number;
  /** False while this process could miss the events that the others publish. */
  isLinked(): boolean;
  /** Sends data to every other process, in the order of the calls. It does nothing if there is no other process. */
  publish(channel: string, data: unknown): void;
  subscribe<Data>(channel: string, listener: (data: Data) => void): void;
  /** Calls the listener when events may have been lost, because the database was unreachable or a process died. */
  onMissed(listener: () => void): void;
  close(): Promise<void>;
}

/** Used with the embedded database, which only one process can open. */
export const ALONE: Cluster = {
  peerCount: () => 0,
  isLinked: () => true,
  publish: () => undefined,
  subscribe: () => undefined,
  onMissed: () => undefined,
  close: () => Promise.resolve(),
};
