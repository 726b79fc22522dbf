import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

interface TapAreaProps {
  /** Receives view points. */
  onTap(x: number, y: number): void;
  children: ReactNode;
}

/** Fills its parent and reports where it is tapped. Screen readers skip it. */
export function TapArea({onTap, children}: TapAreaProps): ReactNode {
  const tap = Gesture.Tap()
    .withTestId('guide-tap')
    .runOnJS(true)
    .onStart(({x, y}) => onTap(x, y));
  return (
    <GestureDetector gesture={tap}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
