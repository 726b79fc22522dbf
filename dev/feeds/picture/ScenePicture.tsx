import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {
  getHoodRowPx,
  getRowPx,
  SCENE_CAMERA,
} from '../../simulation/projection';
import {Backdrop} from './Backdrop';
import {Foreground} from './Foreground';
import {PALETTES} from './palettes';
import type {LayerProps} from './paths';
import {Road} from './Road';
import {Traffic} from './Traffic';
import {Trees} from './Trees';
import {Tunnel} from './Tunnel';

const {widthPx, heightPx, principalXPx, principalYPx} = SCENE_CAMERA;

/** Draws the scene in frame pixels, scaled to cover its parent like a camera preview. */
export function ScenePicture({state, odometerM}: LayerProps): ReactElement {
  const palette = PALETTES[state.environment];
  // Roll rotates the whole image, so the layers are drawn without it.
  const layerProps = {
    state: {...state, mount: {...state.mount, rollDeg: 0}},
    odometerM,
  };
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={`0 0 ${widthPx} ${heightPx}`}
      preserveAspectRatio="xMidYMid slice">
      <G
        transform={`rotate(${-state.mount.rollDeg} ${principalXPx} ${principalYPx})`}>
        {state.environment === 'tunnel' ? (
          <Tunnel {...layerProps} />
        ) : (
          <>
            <Backdrop
              palette={palette}
              horizonRowPx={getRowPx(state.mount, 0)}
            />
            <Trees {...layerProps} />
          </>
        )}
        <Road {...layerProps} />
        <Traffic {...layerProps} />
        <Foreground
          environment={state.environment}
          hoodRowPx={getHoodRowPx(state.mount)}
        />
      </G>
    </Svg>
  );
}
