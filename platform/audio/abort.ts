/** Settles like `promise`, or rejects as soon as `signal` is aborted. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('Playback was aborted'));
    if (signal.aborted) {
      rejectAsAborted();
    }
    signal.addEventListener('abort', rejectAsAborted);
    promise.then(resolve, reject);
  });
}
