/** This process's line to the others that serve the same database. */
export interface Cluster {
  peerCount(): number;
  /** False while this process could miss what the others say. */
  isLinked(): boolean;
  /** Reaches every other process, in the order of the calls. It does nothing while there is none. */
  publish(channel: string, data: unknown): void;
  subscribe<Data>(channel: string, listener: (data: Data) => void): void;
  /** Called when something may have been lost: the database was away, or a process died. */
  onMissed(listener: () => void): void;
  close(): Promise<void>;
}

/** The embedded database admits one process. */
export const ALONE: Cluster = {
  peerCount: () => 0,
  isLinked: () => true,
  publish: () => undefined,
  subscribe: () => undefined,
  onMissed: () => undefined,
  close: () => Promise.resolve(),
};
