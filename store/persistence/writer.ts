import type {StorageService} from '../../services/storage';
import {encodeValue, splitState, type StoredState} from './format';

export const WRITE_RETRY_DELAY_MS = 5000;

export type WriteState = (state: StoredState) => Promise<void>;

/**
 * Returns a function that writes the keys whose data changed, one at a time and in order.
 * It never rejects: a failure goes to onResult and is retried with the newest state.
 */
export function createStateWriter(
  storage: StorageService,
  storedState: StoredState,
  onResult: (result: {hasWriteFailed: boolean}) => void,
): WriteState {
  const writtenData = splitState(storedState);
  let newestState = storedState;
  let queue = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeKey(key: string, data: object | null): Promise<void> {
    if (data === null) {
      await storage.removeItem(key);
    } else {
      await storage.setItem(key, encodeValue(data));
    }
    writtenData.set(key, data);
  }

  async function writeChangedKeys(): Promise<void> {
    const newestData = splitState(newestState);
    const obsoleteKeys = [...writtenData.keys()].filter(
      key => !newestData.has(key),
    );
    for (const key of [...obsoleteKeys, ...newestData.keys()]) {
      const data = newestData.get(key) ?? null;
      if (data !== (writtenData.get(key) ?? null)) {
        await writeKey(key, data);
      }
    }
  }

  async function attemptWrite(): Promise<void> {
    clearTimeout(retryTimer);
    let hasWriteFailed = false;
    try {
      await writeChangedKeys();
    } catch {
      hasWriteFailed = true;
      retryTimer = setTimeout(enqueueWrite, WRITE_RETRY_DELAY_MS);
    }
    onResult({hasWriteFailed});
  }

  function enqueueWrite(): Promise<void> {
    queue = queue.then(attemptWrite);
    return queue;
  }

  return state => {
    newestState = state;
    return enqueueWrite();
  };
}
