import {configureStore, type Store} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, REHYDRATE} from 'redux-persist';
import type {Services} from '../services/context';
import {watchEntitlement} from './entitlementWatcher';
import {CorruptValueError} from './persistence/format';
import {createPersistence} from './persistence/persistence';
import type {RootState} from './rootReducer';
import {recoverDrive} from './runningDrive';
import {selectReadStatus, updateStorageStatus} from './storageStatus';
import type {ThunkDispatcher} from './thunk';

export type {RootState};

export type AppDispatch = ThunkDispatcher<RootState>;

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /**
   * Reads storage, recovers an interrupted drive and starts watching the entitlement.
   * It never rejects: selectReadStatus gives the result. Call it again to retry.
   */
  load(): Promise<void>;
};

export function createAppStore(services: Services): AppStore {
  const persistence = createPersistence(services.storage);
  const store = configureStore({
    reducer: persistence.reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks would visit every drive on every action.
        immutableCheck: {ignoredPaths: ['drives']},
        serializableCheck: {
          ignoredPaths: ['drives'],
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      }),
  });

  async function readStorage(): Promise<void> {
    store.dispatch(updateStorageStatus({readStatus: 'loading'}));
    try {
      await persistence.start(store);
    } catch (error) {
      const corruptKey = error instanceof CorruptValueError ? error.key : null;
      store.dispatch(updateStorageStatus({readStatus: 'failed', corruptKey}));
      return;
    }
    const recoveredDriveId = store.dispatch(recoverDrive());
    watchEntitlement(store, services);
    store.dispatch(
      updateStorageStatus({
        readStatus: 'loaded',
        corruptKey: null,
        recoveredDriveId,
      }),
    );
  }

  let readPromise: Promise<void> | undefined;
  return {
    ...store,
    load() {
      if (!readPromise || selectReadStatus(store.getState()) === 'failed') {
        readPromise = readStorage();
      }
      return readPromise;
    },
  };
}
