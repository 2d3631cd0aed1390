/** The system's view of connectivity. It can be wrong in both directions, so it never forbids a request. */
export type NetworkMonitor = {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
};
