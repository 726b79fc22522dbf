import type {ReactElement} from 'react';
import {
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {getRangeM, projectPoint} from '../../simulation/projection';
import type {SceneState, SceneVehicle} from '../../simulation/scene';
import {PALETTES} from './palettes';
import {tracePolygon, traceStrip} from './paths';
import type {LayerProps} from './paths';
import {GLASS_COLOR, TIRE_COLOR, VehicleRear} from './VehicleRear';

/** Fractions of the vehicle's length from its rear, its height, and its half width. */
type SidePoint = readonly [along: number, up: number, out: number];

interface SideOutlines {
  body: SidePoint[];
  windows: SidePoint[];
}

const CAR_SIDE: SideOutlines = {
  body: [
    [0, 0.14, 0.9],
    [0, 0.99, 0.5],
    [0.55, 0.99, 0.62],
    [0.75, 0.62, 0.95],
    [1, 0.5, 1],
    [1, 0.14, 1],
  ],
  windows: [
    [0.05, 0.66, 0.86],
    [0.08, 0.91, 0.7],
    [0.53, 0.91, 0.68],
    [0.68, 0.65, 0.92],
  ],
};
const TRUCK_SIDE: SideOutlines = {
  body: [
    [0, 0.2, 1],
    [0, 1, 1],
    [0.8, 1, 1],
    [0.8, 0.8, 1],
    [1, 0.75, 1],
    [1, 0.2, 1],
  ],
  windows: [
    [0.85, 0.52, 1],
    [0.85, 0.72, 1],
    [0.98, 0.7, 1],
    [0.98, 0.52, 1],
  ],
};
const WHEEL_OUTLINES = [0.17, 0.82].map(center =>
  Array.from({length: 10}, (_, index): SidePoint => {
    const angleRad = (index * Math.PI) / 5;
    return [
      center + 0.08 * Math.cos(angleRad),
      0.19 + 0.19 * Math.sin(angleRad),
      1,
    ];
  }),
);

interface VehicleProps {
  state: SceneState;
  vehicle: SceneVehicle;
  paint: string;
}

/** The side that faces the own lane. */
function VehicleSide({state, vehicle, paint}: VehicleProps) {
  const {lateralOffsetM, widthM, heightM, lengthM} = vehicle;
  const traceOutline = (outline: SidePoint[]) =>
    tracePolygon(
      state,
      outline.map(([along, up, out]) => ({
        lateralM:
          lateralOffsetM - (Math.sign(lateralOffsetM) * out * widthM) / 2,
        heightM: up * heightM,
        rangeM: getRangeM(vehicle) + along * lengthM,
      })),
    );
  const side = vehicle.label === 'truck' ? TRUCK_SIDE : CAR_SIDE;
  const bodyPath = traceOutline(side.body);
  return (
    <>
      <Path d={bodyPath} fill={paint} />
      <Path d={bodyPath} fill={GLASS_COLOR} opacity={0.38} />
      <Path d={traceOutline(side.windows)} fill={GLASS_COLOR} />
      <Path d={WHEEL_OUTLINES.map(traceOutline).join('')} fill={TIRE_COLOR} />
    </>
  );
}

function Vehicle(props: VehicleProps) {
  const {state, vehicle, paint} = props;
  const {lateralOffsetM, widthM, heightM, lengthM} = vehicle;
  const rangeM = getRangeM(vehicle);
  const topLeft = projectPoint(state, {
    lateralM: lateralOffsetM - widthM / 2,
    heightM,
    rangeM,
  });
  const bottomRight = projectPoint(state, {
    lateralM: lateralOffsetM + widthM / 2,
    heightM: 0,
    rangeM,
  });
  const scaleX = (bottomRight.xPx - topLeft.xPx) / 100;
  const scaleY = (bottomRight.yPx - topLeft.yPx) / 100;
  return (
    <>
      <Path
        d={traceStrip(state, lateralOffsetM, widthM * 1.08, [
          rangeM * 0.96,
          rangeM + lengthM * 1.2,
        ])}
        fill={TIRE_COLOR}
        opacity={0.55}
      />
      {Math.abs(lateralOffsetM) > widthM / 2 && <VehicleSide {...props} />}
      <G
        transform={`translate(${topLeft.xPx} ${topLeft.yPx}) scale(${scaleX} ${scaleY})`}>
        <VehicleRear
          label={vehicle.label}
          paint={paint}
          hasLightsOn={state.environment !== 'day'}
        />
      </G>
    </>
  );
}

export function Traffic({state}: LayerProps): ReactElement {
  const {paints} = PALETTES[state.environment];
  const farthestFirst = state.vehicles
    .map((vehicle, index) => ({vehicle, index}))
    .filter(({vehicle}) => vehicle.distanceM > 0)
    .sort(
      (first, second) => second.vehicle.distanceM - first.vehicle.distanceM,
    );
  return (
    <>
      <Defs>
        <LinearGradient id="sceneBodyShade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.35" stopColor={GLASS_COLOR} stopOpacity="0" />
          <Stop offset="1" stopColor={GLASS_COLOR} stopOpacity="0.4" />
        </LinearGradient>
        <RadialGradient id="sceneLampGlow">
          <Stop offset="0" stopColor="#FF4B4B" stopOpacity="0.75" />
          <Stop offset="1" stopColor="#FF2222" stopOpacity="0" />
        </RadialGradient>
      </Defs>
      {farthestFirst.map(({vehicle, index}) => (
        <Vehicle
          key={index}
          state={state}
          vehicle={vehicle}
          paint={paints[index % paints.length]}
        />
      ))}
    </>
  );
}
