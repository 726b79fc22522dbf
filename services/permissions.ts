/** `requestable`: the system will show its prompt. `blocked`: only its Settings app can grant. */
export type CameraPermission = 'requestable' | 'granted' | 'blocked';

export type LocationPermission = CameraPermission | 'approximate';

export interface PermissionStatus {
  camera: CameraPermission;
  location: LocationPermission;
}

/** Reading and requesting never reject. */
export interface PermissionService {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt and resolves once it is answered. */
  requestCamera(): Promise<void>;
  /** Shows the system's while-in-use prompt and resolves once it is answered. */
  requestLocation(): Promise<void>;
  openSettings(): Promise<void>;
}
