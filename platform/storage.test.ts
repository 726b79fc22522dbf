import {nativeStorage} from '../tests/native-mocks';
import {createStorageService} from './storage';

const storage = createStorageService();

it('writes to the default instance, which is excluded from backup', async () => {
  await storage.setItem('settings', '{}');
  expect(nativeStorage.items.get('settings')).toBe('{}');
});

it('returns null for a missing key', async () => {
  expect(await storage.getItem('settings')).toBeNull();
});

it('lists the keys that remain after a removal', async () => {
  await storage.setItem('settings', '{}');
  await storage.setItem('vehicles', '[]');
  await storage.removeItem('settings');
  expect(await storage.getAllKeys()).toEqual(['vehicles']);
});

it('rejects a failed read instead of returning null', async () => {
  nativeStorage.legacy_multiGet.mockRejectedValueOnce(new Error('Row too big'));
  await expect(storage.getItem('settings')).rejects.toThrow('Row too big');
});

it('rejects a failed write', async () => {
  nativeStorage.legacy_multiSet.mockRejectedValueOnce(new Error('Disk full'));
  await expect(storage.setItem('settings', '{}')).rejects.toThrow('Disk full');
});
