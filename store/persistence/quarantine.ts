import {selectCorruptKey, type StorageStatusRoot} from '../storageStatus';
import type {AppStore} from '../store';
import type {Thunk} from '../thunk';
import {KEY_PREFIX} from './format';

/** Moves the invalid value to a key that is never read. Resolves to false when nothing was moved. */
function quarantineCorruptValue(): Thunk<Promise<boolean>, StorageStatusRoot> {
  return async (_dispatch, getState, {clock, storage}) => {
    const key = selectCorruptKey(getState());
    if (key === null) {
      return false;
    }
    const quarantineKey = `${KEY_PREFIX}corrupt:${clock.getEpochMs()}:${key}`;
    try {
      const value = await storage.getItem(key);
      if (value !== null) {
        await storage.setItem(quarantineKey, value);
        await storage.removeItem(key);
      }
      return true;
    } catch {
      return false;
    }
  };
}

/** Loads every valid value and keeps a copy of each invalid one. selectReadStatus gives the result. */
export async function loadWithoutCorruptValues(store: AppStore): Promise<void> {
  while (await store.dispatch(quarantineCorruptValue())) {
    await store.load();
  }
}
