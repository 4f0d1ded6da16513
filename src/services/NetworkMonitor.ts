/** Reports whether the device has a network connection. It sends no probe. */
export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
