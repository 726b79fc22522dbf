import {act} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {overrideScene} from '../dev/simulation/scene';
import {SCENES} from '../dev/simulation/scenes';
import {STATE_COLORS} from '../helpers/theme/colors';
import {advanceTime, getVisibleScreen} from './support/app';
import {performGesture, queryPart, startDrive} from './support/drive';

const NO_FRAMES = overrideScene(SCENES.safe, {hasFrames: false});

function getDistanceLabels() {
  return getVisibleScreen()
    .queryAllByText(/^\d+\s(m|ft)$/, {includeHiddenElements: true})
    .map(label => label.props.children.replace(/\s/, ' '));
}

function getChipIds() {
  return getVisibleScreen()
    .queryAllByTestId(/^chip-/)
    .map(chip => chip.props.testID);
}

describe('the banner and the gap', () => {
  it.each([
    ['safe', 'Safe following distance', '2.5s'],
    ['clearRoad', 'Clear road', '—'],
    ['slowTraffic', 'Slow traffic', '—'],
    ['noSpeed', 'Speed unavailable', 'Moderate'],
  ])('in the %s scene read "%s" and "%s"', async (scene, banner, gap) => {
    await startDrive({scene});

    expect(queryPart('banner')).toHaveTextContent(banner);
    expect(queryPart('gap-readout')).toHaveTextContent(gap);
  });

  it('say that the camera is starting until the first frame', async () => {
    await startDrive({scene: NO_FRAMES}, 4000);

    expect(queryPart('banner')).toHaveTextContent('Starting camera…');
  });

  it('do not claim a clear road before a lead can be tracked', async () => {
    await startDrive({scene: 'safe'}, 100);

    expect(queryPart('banner')).toHaveTextContent('Starting camera…');
  });

  it('report a first frame that never comes', async () => {
    await startDrive({scene: NO_FRAMES}, 9000);

    expect(queryPart('banner')).toHaveTextContent("Can't see the road");
  });

  it('drop the number when frames stall', async () => {
    const {feed} = await startDrive({scene: 'safe'});

    feed.setScene(NO_FRAMES);
    await advanceTime(1200);

    expect(queryPart('banner')).toHaveTextContent("Can't see the road");
    expect(queryPart('gap-readout')).toHaveTextContent('—');
  });

  it('add a ± band at low confidence', async () => {
    await startDrive({scene: 'uncertainLead'});

    expect(queryPart('gap-readout')).toHaveTextContent(/^\d\.\ds±0\.[3-8]$/);
  });

  it("follow the driver's threshold", async () => {
    await startDrive({scene: 'safe', seed: {settings: {thresholdS: 3}}});

    expect(queryPart('banner')).toHaveTextContent('Following close');
  });
});

it.each([
  ['en-GB', /^Distance: 30 met/, /^Speed: 72 kilomet/],
  ['en-US', /^Distance: 9[789] feet/, /^Speed: 45 miles/],
])('shows distance and speed for %s', async (localeTag, distance, speed) => {
  await startDrive({scene: 'followingClose', device: {localeTag}});

  expect(getVisibleScreen().getByLabelText(distance)).toBeOnTheScreen();
  expect(getVisibleScreen().getByLabelText(speed)).toBeOnTheScreen();
});

it('frames the screen only while closing fast', async () => {
  await startDrive({scene: 'approaches'}, 5000);
  expect(queryPart('alert-border')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(queryPart('alert-border')).toBeNull();
});

describe('the gap bar', () => {
  it('moves its thumb toward red as the gap shrinks', async () => {
    const getOffset = () =>
      getAnimatedStyle(queryPart('gap-thumb')).transform[0].translateX;
    await startDrive({scene: 'approaches'}, 1000);
    const initialOffset = getOffset();

    await advanceTime(4500);

    expect(getOffset() / initialOffset).toBeCloseTo(1.0 / 1.8, 1);
  });

  it('is hidden in word mode', async () => {
    await startDrive({scene: 'dark'});

    expect(queryPart('gap-bar')).toBeNull();
  });
});

describe('the views', () => {
  it('label every tracked vehicle with its distance', async () => {
    await startDrive({scene: 'followingClose'});

    expect(getDistanceLabels()).toEqual(['30 m', '17 m', '44 m']);
  });

  it('hide every distance in word mode', async () => {
    await startDrive({scene: 'dark'});

    expect(getDistanceLabels()).toEqual([]);
    expect(
      getVisibleScreen().getByLabelText('Distance: not available'),
    ).toBeOnTheScreen();
  });

  it('switch from brackets to drawn vehicles on a tap', async () => {
    await startDrive({scene: 'safe'});
    expect(queryPart('lead-bracket')).not.toBeNull();

    await performGesture('scene-tap');

    expect(queryPart('lead-bracket')).toBeNull();
    expect(queryPart('lead-vehicle')).not.toBeNull();
  });

  it('start on the default view, with the camera running beneath Road view', async () => {
    await startDrive({scene: 'safe', seed: {settings: {defaultView: 'road'}}});

    expect(queryPart('lead-vehicle')).not.toBeNull();
    expect(queryPart('gap-readout')).toHaveTextContent('2.5s');
  });
});

describe('chips', () => {
  it.each([
    ['glare', /^Glare/],
    ['rain', /^Rain/],
    ['tunnel', /tunnel/],
    ['knockedPhone', 'Phone moved — recalibrate after stopping'],
  ])('name the issue in the %s scene', async (scene, text) => {
    await startDrive({scene}, 10_000);

    expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [{batteryLevel: 0.09}, ['chip-lowBattery']],
    [{batteryLevel: 0.1}, []],
    [{batteryLevel: 0.09, isCharging: true}, []],
    [{batteryLevel: null}, []],
    [{isHot: true}, ['chip-hot']],
  ])('for the status %j are %j', async (status, expectedIds) => {
    const {device} = await startDrive({scene: 'safe'}, 1000);

    act(() => device.updateStatus(status));

    expect(getChipIds()).toEqual(expectedIds);
  });

  it('for heat and battery leave the number shown', async () => {
    await startDrive({
      scene: 'safe',
      device: {isHot: true, batteryLevel: 0.05},
    });

    expect(queryPart('gap-readout')).toHaveTextContent('2.5s');
  });

  it('are at most two, the issue first', async () => {
    await startDrive({
      scene: 'dark',
      device: {isHot: true, batteryLevel: 0.05},
    });

    expect(getChipIds()).toEqual(['chip-dark', 'chip-lowBattery']);
  });
});

describe('display modes', () => {
  it('large readout draws the gap at over 200 points', async () => {
    await startDrive({scene: 'safe', seed: {settings: {largeReadout: true}}});

    const {style} = getVisibleScreen().getByText('2.5').props;

    expect(StyleSheet.flatten(style).fontSize).toBeGreaterThan(200);
  });

  it('the colour-blind palette recolours the banner and adds its marker', async () => {
    await startDrive({scene: 'safe', seed: {settings: {cbPalette: true}}});

    expect(queryPart('banner')).toHaveStyle({
      backgroundColor: STATE_COLORS.dark.colorBlind.normal.safe,
    });
    expect(queryPart('banner')).toContainElement(
      getVisibleScreen().getByTestId('zone-marker-safe'),
    );
  });

  it('high contrast outlines Stop', async () => {
    await startDrive({scene: 'safe', seed: {settings: {highContrast: true}}});

    expect(queryPart('stop-button')).toHaveStyle({
      borderWidth: 2,
      borderColor: '#FFFFFF',
    });
  });
});
