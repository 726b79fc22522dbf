import type {AccessibilityProps} from 'react-native';

const STEPPER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props of a view that a screen reader steps up (1) or down (-1). */
export function createStepperProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
): AccessibilityProps {
  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: STEPPER_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
