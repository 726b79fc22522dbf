/** Long enough for a camera to open and for the first inference on the CPU. */
const FRAME_TIMEOUT_MS = 5000;
/** After an error, a frame within this time shows that the camera still works. */
const ERROR_TIMEOUT_MS = 1000;
const MAX_RESTART_COUNT = 2;

export interface FrameWatchdog {
  /** Call while frames are expected; the other methods do nothing after `stop`. */
  start(): void;
  stop(): void;
  recordFrame(): void;
  recordError(error: Error): void;
}

/** Restarts a camera that delivers no frames, and reports one that restarts do not recover. */
export function createFrameWatchdog(
  onRestart: () => void,
  onFailure: (error: Error) => void,
): FrameWatchdog {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let restartCount = 0;
  let sessionError: Error | null = null;

  function stopWatching(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function setTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(handleTimeout, timeoutMs);
  }

  function startWatching(): void {
    sessionError = null;
    setTimer(FRAME_TIMEOUT_MS);
  }

  function handleTimeout(): void {
    if (restartCount < MAX_RESTART_COUNT) {
      restartCount++;
      startWatching();
      onRestart();
      return;
    }
    stopWatching();
    onFailure(
      sessionError ??
        new Error(
          `No frame within ${FRAME_TIMEOUT_MS} ms after ${restartCount} camera restarts`,
        ),
    );
  }

  return {
    start: startWatching,
    stop: stopWatching,
    recordFrame() {
      if (timer !== undefined) {
        restartCount = 0;
        startWatching();
      }
    },
    recordError(error) {
      if (timer !== undefined && sessionError === null) {
        sessionError = error;
        setTimer(ERROR_TIMEOUT_MS);
      }
    },
  };
}
