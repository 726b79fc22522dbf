import {useCallback, useEffect, useRef, useState} from 'react';

const STORE_TIMEOUT_MS = 15_000;

export interface StoreRequest<State> {
  run(): Promise<State>;
  /** The states while `run` is unsettled, after STORE_TIMEOUT_MS, and when it rejects. */
  running: State;
  timedOut: State;
  failed: State;
}

/**
 * Returns the state of the latest request, and a function that starts one.
 * A request that settles after its timeout still sets the state.
 */
export function useStoreRequest<State>(
  initialState: State,
): [State, (request: StoreRequest<State>) => Promise<void>] {
  const [state, setState] = useState(initialState);
  const latestTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(latestTimer.current), []);

  const startRequest = useCallback(async (request: StoreRequest<State>) => {
    clearTimeout(latestTimer.current);
    const timer = setTimeout(
      () => setState(request.timedOut),
      STORE_TIMEOUT_MS,
    );
    latestTimer.current = timer;
    setState(request.running);
    const finalState = await request.run().catch(() => request.failed);
    clearTimeout(timer);
    if (latestTimer.current === timer) {
      setState(finalState);
    }
  }, []);

  return [state, startRequest];
}
