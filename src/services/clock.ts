export interface Clock {
  getNow(): Date;
  /** Calls `callback` once, at or after `fireAt`, and returns the function that cancels it. */
  setTimer(fireAt: Date, callback: () => void): () => void;
}
