export interface NetworkMonitor {
  /** Reports the current link state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
