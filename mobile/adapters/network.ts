export interface NetworkAdapter {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
}
