/** Each method returns the function that unsubscribes `listener`. */
export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, and then on every change. */
  subscribeToOnlineState(listener: (isOnline: boolean) => void): () => void;
  subscribeToForeground(listener: () => void): () => void;
}
