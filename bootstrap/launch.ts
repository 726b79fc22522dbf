import type {Navigator, Route} from '../services/navigator';
import {selectSettings} from '../store/settings';
import {
  selectReadStatus,
  selectRecoveredDriveId,
  updateStorageStatus,
} from '../store/storageStatus';
import type {AppStore, RootState} from '../store/store';

function selectFirstRoutes(state: RootState): Route[] {
  if (!selectSettings(state).disclaimerAccepted) {
    return [{name: 'SafetyNotice'}];
  }
  const driveId = selectRecoveredDriveId(state);
  return driveId === null
    ? [{name: 'Home'}]
    : [{name: 'Home'}, {name: 'Summary', props: {driveId}}];
}

function waitUntilLoaded(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (selectReadStatus(store.getState()) === 'loaded') {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Reads storage and shows the first screen. StorageError retries a failed read. */
export async function launchApp(
  store: AppStore,
  setRoot: Navigator['setRoot'],
): Promise<void> {
  await store.load();
  if (selectReadStatus(store.getState()) !== 'loaded') {
    setRoot({name: 'StorageError'});
    await waitUntilLoaded(store);
  }
  setRoot(...selectFirstRoutes(store.getState()));
  store.dispatch(updateStorageStatus({recoveredDriveId: null}));
}
