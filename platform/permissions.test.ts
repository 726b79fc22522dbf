import {nativeCameraFactory, nativeLocation} from '../tests/native-mocks';
import {Linking} from 'react-native';
import {createPermissionService} from './permissions';

const permissions = createPermissionService();

it.each([
  ['not-determined', 'requestable'],
  ['authorized', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('maps the camera status %s to %s', async (status, expected) => {
  nativeCameraFactory.cameraPermissionStatus = status;
  expect((await permissions.getStatus()).camera).toBe(expected);
});

it.each([
  [{granted: false, canAskAgain: true}, 'requestable'],
  [{granted: false, canAskAgain: false}, 'blocked'],
  [{granted: false, canAskAgain: false, ios: {accuracy: 'reduced'}}, 'blocked'],
  [{granted: true, ios: {accuracy: 'full'}}, 'granted'],
  [{granted: true, ios: {accuracy: 'reduced'}}, 'approximate'],
  [{granted: true, android: {accuracy: 'fine'}}, 'granted'],
  [{granted: true, android: {accuracy: 'coarse'}}, 'approximate'],
])('maps the location response %j to %s', async (response, expected) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect((await permissions.getStatus()).location).toBe(expected);
});

it('resolves when the camera prompt is refused', async () => {
  nativeCameraFactory.requestCameraPermission.mockResolvedValueOnce(false);
  await permissions.requestCamera();
  expect(nativeCameraFactory.requestCameraPermission).toHaveBeenCalledTimes(1);
});

it('requests location while in use', async () => {
  await permissions.requestLocation();
  expect(nativeLocation.requestForegroundPermissionsAsync).toHaveBeenCalled();
});

it("opens the app's page in the system's Settings", async () => {
  await permissions.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('reports an unreadable location permission as requestable', async () => {
  nativeCameraFactory.cameraPermissionStatus = 'authorized';
  nativeLocation.getForegroundPermissionsAsync.mockRejectedValueOnce(
    new Error('Simulated failure'),
  );
  expect(await permissions.getStatus()).toEqual({
    camera: 'granted',
    location: 'requestable',
  });
});

it.each([
  ['requestCamera', nativeCameraFactory.requestCameraPermission],
  ['requestLocation', nativeLocation.requestForegroundPermissionsAsync],
])('resolves %s when the prompt fails', async (methodName, showPrompt) => {
  showPrompt.mockRejectedValueOnce(new Error('Simulated failure'));
  await expect(permissions[methodName]()).resolves.toBeUndefined();
});
