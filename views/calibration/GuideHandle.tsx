import {useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {createStepperProps} from '../../components/forms/stepperProps';
import {Icon} from '../../components/Icon';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {useCalibrationLayout} from './useCalibrationLayout';

const HANDLE_RADIUS = 24;

/** How far one screen reader action moves the handle, in points. */
const STEP_DISTANCE = 4;

// Incrementing moves a handle right or up.
const AXES = {
  x: {icons: ['left', 'right'], translation: 'translationX', incrementSign: 1},
  y: {icons: ['up', 'down'], translation: 'translationY', incrementSign: -1},
} as const;

interface GuideHandleProps {
  axis: keyof typeof AXES;
  center: {x: number; y: number};
  label: string;
  valueText: string;
  /** Receives the requested coordinate of the centre along `axis`. */
  onMove(position: number): void;
}

/** Moves a guide along one axis, by dragging or by a screen reader's stepper actions. */
export function GuideHandle({
  axis,
  center,
  label,
  valueText,
  onMove,
}: GuideHandleProps): ReactNode {
  const styles = useStyles();
  const {icons, translation, incrementSign} = AXES[axis];
  const {height, verticalMargin} = useCalibrationLayout();
  // The handle stays above the home bar while its line goes on to the edge.
  const top = Math.min(
    center.y - HANDLE_RADIUS,
    height - verticalMargin - 2 * HANDLE_RADIUS,
  );
  const [isPressed, setIsPressed] = useState(false);
  const startPosition = useRef(0);
  const pan = Gesture.Pan()
    .withTestId(`guide-pan-${axis}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      startPosition.current = center[axis];
      setIsPressed(true);
    })
    .onUpdate(event => onMove(startPosition.current + event[translation]))
    .onFinalize(() => setIsPressed(false));
  return (
    <GestureDetector gesture={pan}>
      <View
        {...createStepperProps(label, valueText, direction =>
          onMove(center[axis] + direction * incrementSign * STEP_DISTANCE),
        )}
        style={[
          styles.handle,
          axis === 'x' && styles.horizontal,
          isPressed && styles.pressed,
          {left: center.x - HANDLE_RADIUS, top},
        ]}>
        {icons.map(icon => (
          <Icon key={icon} name={icon} size={16} color="textInverse" />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  handle: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    borderRadius: HANDLE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
  horizontal: {flexDirection: 'row'},
  pressed: {transform: [{scale: 1.15}]},
}));
