import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {messages as commonMessages} from '../../components/messages';
import {useScreenAppearance} from '../../components/useScreenAppearance';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {usePermissionStatus} from '../../helpers/usePermissionStatus';
import type {CameraFailure} from '../../services/camera';
import {useServices} from '../../services/context';
import type {ScreenProps} from '../../services/navigator';
import {CalibrationSteps} from './CalibrationSteps';
import {CameraProblem} from './CameraProblem';
import {PermissionButton} from './PermissionButton';
import {useCalibrationFlow} from './useCalibrationFlow';
import {useIntrinsics} from './useIntrinsics';

export function Calibration(props: ScreenProps['Calibration']): ReactNode {
  useScreenAppearance();
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const {camera, device} = useServices();
  const flow = useCalibrationFlow(props);
  const permission = usePermissionStatus();
  const intrinsics = useIntrinsics();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  useEffect(() => camera.subscribeToFailures(setFailure), [camera]);
  useEffect(() => device.keepScreenAwake(), [device]);

  function renderContent(): ReactNode {
    if (permission.status === null) {
      return null;
    }
    if (permission.status.camera !== 'granted') {
      return (
        <CameraProblem
          problem="permission"
          action={<PermissionButton name="camera" {...permission} />}
          onClose={flow.closeFlow}
        />
      );
    }
    if (failure !== null) {
      return (
        <CameraProblem
          problem={failure.source}
          action={
            <Button
              size="small"
              label={formatMessage(commonMessages.retry)}
              onPress={() => setFailure(null)}
            />
          }
          onClose={flow.closeFlow}
        />
      );
    }
    return (
      <CalibrationSteps
        flow={flow}
        intrinsics={intrinsics}
        permission={permission}
      />
    );
  }

  return <View style={styles.screen}>{renderContent()}</View>;
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
