import {useCallback, useEffect, useRef, useState} from 'react';

const STORE_TIMEOUT_MS = 15_000;

export interface StoreRequest<State> {
  run(): Promise<State>;
  /** The states while `run` is unsettled, after STORE_TIMEOUT_MS, and when it rejects. */
  running: State;
  timedOut: State;
  failed: State;
}

interface RequestTracker<State> {
  state: State;
  setState(state: State): void;
  startRequest(request: StoreRequest<State>): void;
}

/** Tracks the latest request. One that settles after its timeout still sets the state. */
export function useStoreRequest<State>(
  initialState: State,
): RequestTracker<State> {
  const [state, setState] = useState(initialState);
  const latestTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(latestTimer.current), []);

  const startRequest = useCallback((request: StoreRequest<State>) => {
    clearTimeout(latestTimer.current);
    const timer = setTimeout(
      () => setState(request.timedOut),
      STORE_TIMEOUT_MS,
    );
    latestTimer.current = timer;
    setState(request.running);
    request
      .run()
      .catch(() => request.failed)
      .then(finalState => {
        if (latestTimer.current === timer) {
          clearTimeout(timer);
          setState(finalState);
        }
      });
  }, []);

  return {state, setState, startRequest};
}
