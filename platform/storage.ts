import AsyncStorage from '@react-native-async-storage/async-storage';
import type {StorageService} from '../services/storage';

/** Uses the library's default instance: only that one is excluded from iCloud backup. */
export function createStorageService(): StorageService {
  return AsyncStorage;
}
