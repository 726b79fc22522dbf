import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {StorageService} from '../../services/storage';
import {rootReducer, type RootState} from '../rootReducer';
import {selectHasWriteFailed, updateStorageStatus} from '../storageStatus';
import {FORMAT_VERSION, STORED_SLICE_NAMES, type StoredState} from './format';
import {readStoredState} from './reader';
import {createStateWriter, type WriteState} from './writer';

export interface Persistence {
  reducer: Reducer<RootState>;
  /** Reads storage, rehydrates the store and begins to write. After a rejection it can be called again. */
  start(store: Store<RootState>): Promise<void>;
}

/** redux-persist writes from a timer, and Android suspends timers in the background. */
function flushOnChange(store: Store<RootState>, persistor: Persistor): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged = STORED_SLICE_NAMES.some(
      name => state[name] !== previousState[name],
    );
    previousState = state;
    if (hasChanged) {
      persistor.flush();
    }
  });
}

/**
 * redux-persist treats a failed read as empty storage and overwrites it, so it is started only
 * after a successful read. Its storage engine spreads the state over the keys of format.ts.
 */
export function createPersistence(storage: StorageService): Persistence {
  let storedState: StoredState;
  let writeState: WriteState;

  const reducer = persistReducer(
    {
      key: 'root',
      version: FORMAT_VERSION,
      whitelist: [...STORED_SLICE_NAMES],
      timeout: 0,
      serialize: false,
      getStoredState: async () => ({
        ...storedState,
        _persist: {version: FORMAT_VERSION, rehydrated: true},
      }),
      storage: {
        ...storage,
        setItem: (_key, state: StoredState) => writeState({...state}),
      },
    },
    rootReducer,
  );

  return {
    reducer: reducer as unknown as Reducer<RootState>,
    async start(store) {
      storedState = await readStoredState(storage);
      writeState = createStateWriter(storage, storedState, result => {
        if (result.hasWriteFailed !== selectHasWriteFailed(store.getState())) {
          store.dispatch(updateStorageStatus(result));
        }
      });
      await new Promise<void>(resolve => {
        flushOnChange(store, persistStore(store, null, resolve));
      });
    },
  };
}
