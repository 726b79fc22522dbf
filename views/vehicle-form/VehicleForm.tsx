import {Formik} from 'formik';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {useNavigator, useServices} from '../../services/context';
import type {ScreenProps, VehicleDetails} from '../../services/navigator';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {editVehicle, selectVehicle} from '../../store/vehicles';
import {useCameraGuard} from '../permissions/useCameraGuard';
import {getDefaultDriveSide} from './defaultDriveSide';
import {VehicleFields} from './VehicleFields';
import {createVehicleSchema} from './vehicleSchema';

export function VehicleForm(props: ScreenProps['VehicleForm']): ReactNode {
  const schema = createVehicleSchema(useIntl());
  const navigator = useNavigator();
  const {device} = useServices();
  const dispatch = useAppDispatch();
  const runWithCamera = useCameraGuard();
  const vehicle = useAppSelector(state =>
    props.mode === 'edit' ? selectVehicle(state, props.vehicleId) : undefined,
  );
  const initialValues: VehicleDetails = {
    name: vehicle?.name ?? '',
    driveSide:
      vehicle?.driveSide ?? getDefaultDriveSide(device.getLocaleTags()[0]),
  };

  async function submitDetails(values: VehicleDetails): Promise<void> {
    Keyboard.dismiss();
    const details = schema.cast(values);
    if (props.mode === 'edit') {
      dispatch(editVehicle(props.vehicleId, details));
      navigator.close();
    } else {
      await runWithCamera(() =>
        navigator.showModal({name: 'Calibration', props: {details}}),
      );
    }
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={submitDetails}>
      <VehicleFields mode={props.mode} />
    </Formik>
  );
}
