import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Slider} from 'react-native-ui-lib/incubator';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import {useTheme} from '../../helpers/theme/useTheme';
import {IconButton} from '../IconButton';
import {createStepperProps} from './stepperProps';

const THUMB_SIZE = 26;

interface StepSliderProps {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  minimum: number;
  maximum: number;
  step: number;
  /** The receiver clamps the value and rounds it to the step. */
  onChange(value: number): void;
}

/** A slider between a minus and a plus button. */
export function StepSlider({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  valueText,
  minimum,
  maximum,
  step,
  onChange,
}: StepSliderProps): ReactNode {
  const {colors} = useTheme();
  // A new `value` moves Slider's thumb, so it is held still during a drag.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function changeBy(difference: number): void {
    setDragStartValue(null);
    onChange(value + difference);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={decreaseLabel}
        disabled={value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <View
        {...createStepperProps(label, valueText, direction =>
          changeBy(direction * step),
        )}
        style={styles.slider}>
        <Slider
          accessible={false}
          value={dragStartValue ?? value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          throttleTime={0}
          onSeekStart={() => setDragStartValue(value)}
          onSeekEnd={() => setDragStartValue(null)}
          onValueChange={onChange}
          disableActiveStyling
          enableThumbShadow={false}
          minimumTrackTintColor={colors.text}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.text}
          thumbStyle={styles.thumb}
          containerStyle={styles.track}
        />
      </View>
      <IconButton
        icon="plus"
        label={increaseLabel}
        disabled={value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: THUMB_SIZE / 2 + 4},
  slider: {flex: 1},
  track: {height: MIN_TOUCH_SIZE},
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2},
});
