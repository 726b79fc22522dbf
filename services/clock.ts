export interface Clock {
  /** For durations. It never goes back, and may stand still while the phone sleeps. */
  getMonotonicMs(): number;
  /** For dates: milliseconds since the Unix epoch. */
  getEpochMs(): number;
}
