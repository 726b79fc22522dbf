import {useNavigator, useServices} from '../../services/context';

/** Returns a function that runs an action if the camera is granted, and else asks for it. */
export function useCameraGuard(): (action: () => void) => Promise<void> {
  const {permissions} = useServices();
  const navigator = useNavigator();
  return async action => {
    const {camera} = await permissions.getStatus();
    if (camera === 'granted') {
      action();
    } else {
      navigator.showModal({
        name: 'Permissions',
        props: {purpose: 'cameraRequired'},
      });
    }
  };
}
