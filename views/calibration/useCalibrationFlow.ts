import {useCallback, useEffect, useState} from 'react';
import {DEFAULT_CAMERA_HEIGHT_M} from '../../monitor/heightLearner';
import {useNavigator} from '../../services/context';
import type {ScreenProps} from '../../services/navigator';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  addVehicle,
  recalibrateVehicle,
  selectVehicle,
} from '../../store/vehicles';
import {DEFAULT_GUIDES} from './guideGeometry';
import type {Guides} from './guideGeometry';
import type {Attitude} from './useLevelCheck';

type Step =
  | {name: 'level'}
  | {name: 'guides'; attitude: Attitude}
  | {name: 'learn'; vehicleId: string};

export interface CalibrationFlow {
  step: Step;
  initialGuides: Guides;
  startLevelStep(): void;
  startGuidesStep(attitude: Attitude): void;
  /** Saves the vehicle and starts the learn step. */
  saveVehicle(attitude: Attitude, guides: Guides): void;
  /** Before the vehicle is saved, this changes nothing. */
  closeFlow(): void;
}

export function useCalibrationFlow(
  target: ScreenProps['Calibration'],
): CalibrationFlow {
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({name: 'level'});
  const existingVehicle = useAppSelector(state =>
    'vehicleId' in target ? selectVehicle(state, target.vehicleId) : undefined,
  );
  const hasAddedVehicle = 'details' in target && step.name === 'learn';

  const startLevelStep = useCallback(() => setStep({name: 'level'}), []);
  const startGuidesStep = useCallback(
    (attitude: Attitude) => setStep({name: 'guides', attitude}),
    [],
  );
  const closeFlow = useCallback(
    () =>
      hasAddedVehicle ? navigator.setRoot({name: 'Home'}) : navigator.close(),
    [navigator, hasAddedVehicle],
  );
  useEffect(() => navigator.interceptBack(closeFlow), [navigator, closeFlow]);

  function saveVehicle(attitude: Attitude, guides: Guides): void {
    const calibration = {
      ...attitude,
      ...guides,
      cameraHeightM: DEFAULT_CAMERA_HEIGHT_M,
      learnedDurationS: 0,
    };
    if ('details' in target) {
      const vehicleId = dispatch(addVehicle(target.details, calibration));
      setStep({name: 'learn', vehicleId});
    } else {
      dispatch(recalibrateVehicle(target.vehicleId, calibration));
      setStep({name: 'learn', vehicleId: target.vehicleId});
    }
  }

  return {
    step,
    initialGuides: existingVehicle ?? DEFAULT_GUIDES,
    startLevelStep,
    startGuidesStep,
    saveVehicle,
    closeFlow,
  };
}
