import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsForeground} from '../../helpers/useIsForeground';
import type {PermissionState} from '../../helpers/usePermissionStatus';
import {useServices} from '../../services/context';
import type {CameraIntrinsics} from '../../vision/types';
import {GuidesStep} from './GuidesStep';
import {LearnStep} from './LearnStep';
import {LevelStep} from './LevelStep';
import type {CalibrationFlow} from './useCalibrationFlow';

interface CalibrationStepsProps {
  flow: CalibrationFlow;
  intrinsics: CameraIntrinsics | null;
  permission: PermissionState;
}

/** The current step, over the live camera image. */
export function CalibrationSteps({
  flow,
  intrinsics,
  permission,
}: CalibrationStepsProps): ReactNode {
  const {CameraPreview} = useServices().camera;
  const isForeground = useIsForeground();
  const {step, closeFlow} = flow;
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CameraPreview isActive={isForeground} />
      </View>
      {step.name === 'level' && (
        <LevelStep
          intrinsics={intrinsics}
          isActive={isForeground}
          onComplete={flow.startGuidesStep}
          onClose={closeFlow}
        />
      )}
      {step.name === 'guides' && intrinsics && (
        <GuidesStep
          intrinsics={intrinsics}
          attitude={step.attitude}
          initialGuides={flow.initialGuides}
          onConfirm={guides => flow.saveVehicle(step.attitude, guides)}
          onMountChange={flow.startLevelStep}
          onClose={closeFlow}
        />
      )}
      {step.name === 'learn' && (
        <LearnStep
          vehicleId={step.vehicleId}
          isActive={isForeground}
          permission={permission}
          onFinish={closeFlow}
        />
      )}
    </>
  );
}
