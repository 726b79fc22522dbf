import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDriveLayout} from './driveLayout';

/** Spreads its rows over the content area. Touches beside the controls reach the scene. */
export function ControlLayer({children}: {children: ReactNode}): ReactNode {
  const {margins} = useDriveLayout();
  return <View style={[styles.layer, margins]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
