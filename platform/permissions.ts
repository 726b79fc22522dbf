import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import {Linking} from 'react-native';
import {VisionCamera, type PermissionStatus} from 'react-native-vision-camera';
import type {
  CameraPermission,
  LocationPermission,
  PermissionService,
} from '../services/permissions';

// On Android the library reports `not-determined` for as long as the prompt can be shown again.
const CAMERA_PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'requestable',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

export async function getLocationPermission(): Promise<LocationPermission> {
  const {granted, canAskAgain, ios, android} =
    await getForegroundPermissionsAsync();
  if (!granted) {
    return canAskAgain ? 'requestable' : 'blocked';
  }
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** A failed prompt grants nothing, which the next status shows. */
function ignorePromptError(): void {}

export function createPermissionService(): PermissionService {
  return {
    async getStatus() {
      return {
        camera: CAMERA_PERMISSIONS[VisionCamera.cameraPermissionStatus],
        // Location is optional, so an unreadable status must not block a drive.
        location: await getLocationPermission().catch(
          (): LocationPermission => 'requestable',
        ),
      };
    },
    async requestCamera() {
      await VisionCamera.requestCameraPermission().catch(ignorePromptError);
    },
    async requestLocation() {
      await requestForegroundPermissionsAsync().catch(ignorePromptError);
    },
    openSettings: () => Linking.openSettings(),
  };
}
