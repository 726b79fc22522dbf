import type {StorageService} from '../../services/storage';

export interface MemoryStorage extends StorageService {
  /** A copy of every stored key and value. */
  getItems(): Record<string, string>;
  /** The keys of the successful writes and removals, in order. */
  getWrittenKeys(): string[];
  setReadsFailing(isFailing: boolean): void;
  /** Fails every write, or only those to the keys that the predicate matches. */
  setWritesFailing(isFailing: boolean | ((key: string) => boolean)): void;
  setReadDelayMs(delayMs: number): void;
  setWriteDelayMs(delayMs: number): void;
}

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
}

export function createMemoryStorage(
  initialItems: Record<string, string> = {},
): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  const writtenKeys: string[] = [];
  let areReadsFailing = false;
  let isWriteFailing: (key: string) => boolean = () => false;
  let readDelayMs = 0;
  let writeDelayMs = 0;

  async function readItems<Result>(read: () => Result): Promise<Result> {
    await waitForDelay(readDelayMs);
    if (areReadsFailing) {
      throw new Error('Storage read failed on command');
    }
    return read();
  }

  async function writeItem(key: string, write: () => void): Promise<void> {
    await waitForDelay(writeDelayMs);
    if (isWriteFailing(key)) {
      throw new Error(`Storage write to ${key} failed on command`);
    }
    write();
    writtenKeys.push(key);
  }

  return {
    getAllKeys: () => readItems(() => [...items.keys()]),
    getItem: key => readItems(() => items.get(key) ?? null),
    setItem: (key, value) => writeItem(key, () => items.set(key, value)),
    removeItem: key => writeItem(key, () => items.delete(key)),
    getItems: () => Object.fromEntries(items),
    getWrittenKeys: () => [...writtenKeys],
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      isWriteFailing =
        typeof isFailing === 'function' ? isFailing : () => isFailing;
    },
    setReadDelayMs(delayMs) {
      readDelayMs = delayMs;
    },
    setWriteDelayMs(delayMs) {
      writeDelayMs = delayMs;
    },
  };
}
