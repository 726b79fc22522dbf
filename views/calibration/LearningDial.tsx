import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {LEARNING_DURATION_S} from '../../monitor/heightLearner';
import {messages} from './messages';
import {ProgressRing} from './ProgressRing';
import {useCalibrationLayout} from './useCalibrationLayout';

const MAX_SIZE = 204;
const HEIGHT_RATIO = 0.52;

interface LearningDialProps {
  learnedDurationS: number;
  /** Dims the ring while learning waits for an input. */
  isPaused: boolean;
}

export function LearningDial({
  learnedDurationS,
  isPaused,
}: LearningDialProps): ReactNode {
  const intl = useIntl();
  const size = Math.min(MAX_SIZE, HEIGHT_RATIO * useCalibrationLayout().height);
  const remainingS = Math.ceil(LEARNING_DURATION_S - learnedDurationS);
  const ring = {
    size,
    strokeWidth: 12,
    progress: learnedDurationS / LEARNING_DURATION_S,
  };
  if (remainingS === 0) {
    return (
      <ProgressRing {...ring} color="success">
        <Icon name="check" size={0.4 * size} color="success" />
      </ProgressRing>
    );
  }
  return (
    <ProgressRing {...ring} color={isPaused ? 'textMuted' : 'text'}>
      <View accessible role="timer" style={styles.countdown}>
        <Text variant="headline" fontSize={0.3 * size} isTabular isCentered>
          {intl.formatNumber(remainingS)}
        </Text>
        <Text color="textMuted" fontSize={14} maxFontScale={1.15} isCentered>
          {intl.formatMessage(messages.secondsLeft, {seconds: remainingS})}
        </Text>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  countdown: {maxWidth: '66%', marginTop: -8},
});
