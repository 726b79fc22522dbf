import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {messages as commonMessages} from '../../components/messages';
import {Text} from '../../components/Text';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {createStyleHook} from '../../helpers/theme/useTheme';
import type {PermissionState} from '../../helpers/usePermissionStatus';
import {
  LEARNING_DURATION_S,
  MIN_LEARNING_SPEED_MPS,
} from '../../monitor/heightLearner';
import type {LearningProgress} from '../../monitor/types';
import {useAppSelector} from '../../store/hooks';
import {selectVehicle} from '../../store/vehicles';
import {LearningDial} from './LearningDial';
import {messages} from './messages';
import {PermissionButton} from './PermissionButton';
import {StatusLine} from './StatusLine';
import {StepLayout} from './StepLayout';
import {useAnnouncement} from './useAnnouncement';
import {useHeightLearning} from './useHeightLearning';

const COMPLETION_DISPLAY_MS = 2500;

const STATUSES = {
  location: {
    icon: 'environment',
    color: 'warning',
    message: messages.needsLocation,
  },
  speed: {icon: 'dashboard', color: 'warning', message: messages.needsSpeed},
  vehicles: {icon: 'car', color: 'warning', message: messages.needsVehicles},
  learning: {icon: 'scan', color: 'text', message: messages.learning},
} as const;

function getStatusName(
  progress: LearningProgress | null,
  hasLocation: boolean,
): keyof typeof STATUSES {
  if (!hasLocation) {
    return 'location';
  }
  return progress === null ? 'speed' : (progress.missingInput ?? 'learning');
}

interface LearnStepProps {
  vehicleId: string;
  isActive: boolean;
  permission: PermissionState;
  onFinish(): void;
}

export function LearnStep({
  vehicleId,
  isActive,
  permission,
  onFinish,
}: LearnStepProps): ReactNode {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const hasLocation = permission.status?.location === 'granted';
  const progress = useHeightLearning(vehicleId, isActive && hasLocation);
  const isComplete = progress?.isComplete ?? false;
  const values = {
    seconds: LEARNING_DURATION_S,
    speed: useFormatters().formatSpeed(MIN_LEARNING_SPEED_MPS).text,
    vehicleName: vehicle?.name,
  };
  const statusName = getStatusName(progress, hasLocation);
  const {icon, color, message} = STATUSES[statusName];
  const statusText = formatMessage(message, values);
  const title = formatMessage(
    isComplete ? messages.learnedTitle : messages.learnTitle,
  );
  useAnnouncement(isComplete ? title : `${title}\n${statusText}`);

  useEffect(() => {
    if (!isComplete) {
      return undefined;
    }
    const timeout = setTimeout(onFinish, COMPLETION_DISPLAY_MS);
    return () => clearTimeout(timeout);
  }, [isComplete, onFinish]);

  return (
    <>
      <View style={styles.backdrop} />
      <StepLayout
        stepNumber={3}
        title={title}
        description={formatMessage(
          isComplete ? messages.learnedDescription : messages.learnDescription,
          values,
        )}
        footer={
          <Button
            label={formatMessage(
              isComplete ? commonMessages.done : messages.finishLater,
            )}
            variant={isComplete ? 'primary' : 'secondary'}
            size="small"
            onPress={onFinish}
          />
        }
        onClose={onFinish}>
        {hasLocation ? (
          <>
            <LearningDial
              learnedDurationS={(progress ?? vehicle)?.learnedDurationS ?? 0}
              isPaused={statusName !== 'learning'}
            />
            <View style={styles.status}>
              {!isComplete && (
                <StatusLine icon={icon} color={color} text={statusText} />
              )}
            </View>
          </>
        ) : (
          <View style={styles.locationPrompt}>
            <IconTile name={icon} color={color} />
            <Text variant="bodyStrong" maxFontScale={1.4} isCentered>
              {statusText}
            </Text>
            <PermissionButton name="location" {...permission} />
          </View>
        )}
      </StepLayout>
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.overlay},
  // The height stays the same while the text changes, so the dial does not move.
  status: {
    minHeight: 60,
    paddingTop: 16,
    paddingHorizontal: 20,
    marginBottom: -36,
  },
  locationPrompt: {
    alignItems: 'center',
    gap: 14,
    maxWidth: 300,
    paddingHorizontal: 20,
  },
}));
