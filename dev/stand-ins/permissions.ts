import type {
  PermissionService,
  PermissionStatus,
} from '../../services/permissions';

export interface PermissionStandIn extends PermissionService {
  status: PermissionStatus;
  /** What the user answers when a prompt is shown. */
  promptAnswers: PermissionStatus;
  openSettingsCount: number;
}

export function createPermissionStandIn(
  initialStatus: Partial<PermissionStatus> = {},
): PermissionStandIn {
  const permissions: PermissionStandIn = {
    status: {camera: 'granted', location: 'granted', ...initialStatus},
    promptAnswers: {camera: 'granted', location: 'granted'},
    openSettingsCount: 0,
    getStatus: async () => ({...permissions.status}),
    async requestCamera() {
      if (permissions.status.camera === 'requestable') {
        permissions.status.camera = permissions.promptAnswers.camera;
      }
    },
    async requestLocation() {
      if (permissions.status.location === 'requestable') {
        permissions.status.location = permissions.promptAnswers.location;
      }
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
