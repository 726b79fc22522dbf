import {useRef} from 'react';
import {useNavigator, useServices} from '../../services/context';
import type {PermissionService} from '../../services/permissions';
import {useAppSelector} from '../../store/hooks';
import {selectActiveVehicle} from '../../store/vehicles';
import {useCameraGuard} from '../permissions/useCameraGuard';
import {useAddVehicle} from '../vehicles/useAddVehicle';

/** Shows the prompts that the system still allows. Location is of no use without the camera. */
async function requestPermissions(
  permissions: PermissionService,
): Promise<void> {
  if ((await permissions.getStatus()).camera === 'requestable') {
    await permissions.requestCamera();
  }
  const {camera, location} = await permissions.getStatus();
  if (camera === 'granted' && location === 'requestable') {
    await permissions.requestLocation();
  }
}

/** Returns the handler of Start: permissions first, then setup or the drive. */
export function useStartDrive(): () => Promise<void> {
  const {permissions} = useServices();
  const navigator = useNavigator();
  const runWithCamera = useCameraGuard();
  const addVehicle = useAddVehicle();
  const vehicle = useAppSelector(selectActiveVehicle);
  const isStarting = useRef(false);
  const openDrive = () => navigator.setRoot({name: 'Drive'});

  return async () => {
    if (isStarting.current) {
      return;
    }
    isStarting.current = true;
    try {
      await requestPermissions(permissions);
      await runWithCamera(vehicle ? openDrive : addVehicle);
    } finally {
      isStarting.current = false;
    }
  };
}
