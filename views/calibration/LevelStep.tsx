import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {Message} from '../../helpers/locale/defineScopedMessages';
import {HOLD_DURATION_MS} from '../../monitor/levelCheck';
import type {CameraIntrinsics} from '../../vision/types';
import {LevelIndicator} from './LevelIndicator';
import {messages} from './messages';
import {StatusLine} from './StatusLine';
import type {StatusLineProps} from './StatusLine';
import {StepLayout} from './StepLayout';
import {useAnnouncement} from './useAnnouncement';
import {useLevelCheck} from './useLevelCheck';
import type {Attitude, LevelReading} from './useLevelCheck';

const CORRECTIONS = {
  rightSideDown: {icon: 'undo', message: messages.turnLeft},
  leftSideDown: {icon: 'redo', message: messages.turnRight},
  aimedTooHigh: {icon: 'arrow-down', message: messages.aimLower},
  aimedTooLow: {icon: 'arrow-up', message: messages.aimHigher},
} satisfies Record<string, {icon: IconName; message: Message}>;

function useStatusLines(reading: LevelReading | null): StatusLineProps[] {
  const {formatMessage} = useIntl();

  function describeCheck(
    error: keyof typeof CORRECTIONS | null,
    successMessage: Message,
  ): StatusLineProps {
    if (error === null) {
      return {
        icon: 'check-circle',
        color: 'success',
        text: formatMessage(successMessage),
      };
    }
    const {icon, message} = CORRECTIONS[error];
    return {icon, color: 'warning', text: formatMessage(message)};
  }

  if (reading === null) {
    return [
      {
        icon: 'camera',
        color: 'textMuted',
        text: formatMessage(messages.startingCamera),
      },
    ];
  }
  return [
    describeCheck(reading.rollError, messages.isLevel),
    describeCheck(reading.pitchError, messages.horizonInView),
  ];
}

interface LevelStepProps {
  /** Null until the first frame. */
  intrinsics: CameraIntrinsics | null;
  isActive: boolean;
  onComplete(attitude: Attitude): void;
  onClose(): void;
}

export function LevelStep({
  intrinsics,
  isActive,
  onComplete,
  onClose,
}: LevelStepProps): ReactNode {
  const {formatMessage} = useIntl();
  const reading = useLevelCheck(intrinsics, isActive);
  const statusLines = useStatusLines(reading);
  useAnnouncement(statusLines.map(line => line.text).join('\n'));

  const attitude = reading?.attitude;
  useEffect(() => {
    if (attitude) {
      onComplete(attitude);
    }
  }, [attitude, onComplete]);

  return (
    <>
      {intrinsics && reading && (
        <LevelIndicator intrinsics={intrinsics} reading={reading} />
      )}
      <StepLayout
        stepNumber={1}
        title={formatMessage(messages.levelTitle)}
        description={formatMessage(messages.levelDescription)}
        status={statusLines.map(line => (
          <StatusLine key={line.text} {...line} />
        ))}
        footer={
          <Text variant="caption" color="textMuted" maxFontScale={1.3}>
            {formatMessage(messages.holdSteady, {
              seconds: HOLD_DURATION_MS / 1000,
            })}
          </Text>
        }
        onClose={onClose}
      />
    </>
  );
}
