import {useNavigator} from '../../services/context';
import {selectCanAddVehicle} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';

/** Returns a function that opens vehicle setup, by way of Premium at the free tier's limit. */
export function useAddVehicle(): () => void {
  const navigator = useNavigator();
  const canAddVehicle = useAppSelector(selectCanAddVehicle);
  return () =>
    navigator.showModal(
      canAddVehicle
        ? {name: 'VehicleForm', props: {mode: 'add'}}
        : {name: 'Premium', props: {nextAction: 'addVehicle'}},
    );
}
