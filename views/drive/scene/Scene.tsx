import {useCallback, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useServices} from '../../../services/context';
import {useAppSelector} from '../../../store/hooks';
import {selectSettings} from '../../../store/settings';
import {messages} from '../messages';
import {useDriveSelector, useSession} from '../sessionContext';
import {CameraView} from './CameraView';
import type {LabelArea} from './labelPlacement';
import {RoadView} from './RoadView';

/** A finger drifts in a moving car. */
const MAX_LONG_PRESS_DRIFT = 40;

const VIEWS = {
  camera: {
    Component: CameraView,
    name: messages.cameraView,
    toggleLabel: messages.showRoadView,
  },
  road: {
    Component: RoadView,
    name: messages.roadView,
    toggleLabel: messages.showCameraView,
  },
};

interface SceneProps {
  /** Where distance labels may go; null shows none. */
  labelArea: LabelArea | null;
}

/** The Camera or Road view. A tap switches between them, and a long press toggles the sound. */
export function Scene({labelArea}: SceneProps): ReactNode {
  const intl = useIntl();
  const session = useSession();
  const {CameraPreview} = useServices().camera;
  const {defaultView, soundOn} = useAppSelector(selectSettings);
  const isMeasuring = useDriveSelector(snapshot => snapshot.isMeasuring);
  const [viewName, setViewName] = useState(defaultView);
  const view = VIEWS[viewName];

  const toggleView = useCallback(
    () => setViewName(name => (name === 'camera' ? 'road' : 'camera')),
    [],
  );
  const toggleSound = useCallback(() => {
    session.setSoundOn(!soundOn);
    AccessibilityInfo.announceForAccessibility(
      intl.formatMessage(soundOn ? messages.soundOff : messages.soundOn),
    );
  }, [intl, session, soundOn]);
  const gesture = useMemo(
    () =>
      Gesture.Exclusive(
        Gesture.LongPress()
          .withTestId('scene-long-press')
          .maxDistance(MAX_LONG_PRESS_DRIFT)
          .runOnJS(true)
          .onStart(toggleSound),
        Gesture.Tap().withTestId('scene-tap').runOnJS(true).onStart(toggleView),
      ),
    [toggleSound, toggleView],
  );
  const soundLabel = soundOn ? messages.turnSoundOff : messages.turnSoundOn;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={intl.formatMessage(view.name)}
        accessibilityActions={[
          {name: 'activate', label: intl.formatMessage(view.toggleLabel)},
          {name: 'toggleSound', label: intl.formatMessage(soundLabel)},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'activate' ? toggleView() : toggleSound()
        }
        style={StyleSheet.absoluteFill}>
        <View aria-hidden style={styles.content}>
          <CameraPreview isActive={isMeasuring} />
          <view.Component labelArea={labelArea} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, pointerEvents: 'none'},
});
