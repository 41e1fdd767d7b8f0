export type NetworkService = {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks the connection again and reports the result to the subscribers. */
  refresh(): Promise<void>;
};
