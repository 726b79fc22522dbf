import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../helpers/frameProjection';
import {computeCoverScale, FRAME_SIZE} from './frameGeometry';

/** Gives its children a box of FRAME_SIZE's aspect that covers the parent, centred. */
export function CoverBox({children}: {children: ReactNode}): ReactElement {
  const [parentSize, setParentSize] = useState<Size>(FRAME_SIZE);
  const scale = computeCoverScale(FRAME_SIZE, parentSize);
  const boxSize = {
    width: FRAME_SIZE.width * scale,
    height: FRAME_SIZE.height * scale,
  };
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({nativeEvent}) => setParentSize(nativeEvent.layout)}>
      <View style={boxSize}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // Android's preview view would take the touches meant for the screen's gestures.
    pointerEvents: 'none',
  },
});
