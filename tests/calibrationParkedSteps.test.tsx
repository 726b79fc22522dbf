import {fireEvent} from '@testing-library/react-native';
import {createSceneState} from '../dev/simulation/scene';
import {SCENES} from '../dev/simulation/scenes';
import {
  advanceTime,
  getVisibleScreen,
  press,
  setForeground,
} from './support/app';
import {
  createMountScene,
  dragGuide,
  getStoredVehicles,
  GUIDES_TITLE,
  startGuidesStep,
  startLearnStep,
  startSetup,
  tapImage,
} from './support/calibration';
import {expectText} from './support/screenQueries';

const HOOD_HANDLE = /^Edge of the/;
const NO_HOOD = /^I can’t see the/;

describe('level step', () => {
  it('acceptance 3: advances only after 3 s within 3 degrees of roll', async () => {
    const {feed} = await startSetup({scene: 'parkedRolled'});
    await advanceTime(10000);
    expectText('Level the phone');

    feed.setScene(createMountScene({rollDeg: 2.5}));
    await advanceTime(2900);
    expectText('Level the phone');

    await advanceTime(300);
    expectText(GUIDES_TITLE);
  });

  it.each([
    [{rollDeg: 6}, 'Turn left'],
    [{rollDeg: -6}, 'Turn right'],
    [{pitchDeg: 10}, 'Aim lower'],
    [{pitchDeg: -10}, 'Aim higher'],
  ])('asks to correct %j with "%s"', async (mount, instruction) => {
    await startGuidesStep({scene: createMountScene(mount)});
    expectText(instruction);
  });

  it('waits for the first frame', async () => {
    await startGuidesStep({scene: () => createSceneState({hasFrames: false})});
    expectText('Starting the camera…');
  });

  it('does not count time in the background towards the hold', async () => {
    const services = await startSetup();
    await advanceTime(2000);
    await setForeground(services, false);
    await advanceTime(5000);
    await setForeground(services, true);
    await advanceTime(2000);
    expectText('Level the phone');
  });
});

describe('hood and lane step', () => {
  it('saves the vehicle with the measured attitude and the default height', async () => {
    const services = await startLearnStep({
      scene: createMountScene({pitchDeg: -3, rollDeg: 2}),
    });
    expect(getStoredVehicles(services)).toMatchObject([
      {
        name: 'Red Yaris',
        isActive: true,
        pitchDeg: -3,
        rollDeg: 2,
        cameraHeightM: 1.25,
        learnedDurationS: 0,
      },
    ]);
  });

  it('saves dragged guides as fractions of the camera frame', async () => {
    const services = await startGuidesStep();
    await dragGuide('y', {translationY: -36});
    await dragGuide('x', {translationX: 32});
    await press('Confirm');
    expect(getStoredVehicles(services)).toMatchObject([
      {hoodLineY: expect.closeTo(0.7), laneCenterX: expect.closeTo(0.55)},
    ]);
  });

  it.each([
    ['hood line', {x: 560, y: 232}, {hoodLineY: 0.7, laneCenterX: 0.5}],
    ['lane guide', {x: 352, y: 160}, {hoodLineY: 0.8, laneCenterX: 0.55}],
  ])(
    'moves only the %s to a tap nearer to it',
    async (_name, point, expected) => {
      const services = await startGuidesStep();
      await tapImage(point);
      await press('Confirm');
      expect(getStoredVehicles(services)).toMatchObject([
        {
          hoodLineY: expect.closeTo(expected.hoodLineY),
          laneCenterX: expect.closeTo(expected.laneCenterX),
        },
      ]);
    },
  );

  it('moves the lane guide to any tap when no hood is visible', async () => {
    const services = await startGuidesStep();
    await press(NO_HOOD, 'checkbox');
    await tapImage({x: 384, y: 310});
    await press('Confirm');
    expect(getStoredVehicles(services)).toMatchObject([
      {hoodLineY: 1, laneCenterX: expect.closeTo(0.6)},
    ]);
  });

  it('keeps the hood line below the horizon', async () => {
    const services = await startGuidesStep({
      scene: createMountScene({pitchDeg: 0}),
    });
    await dragGuide('y', {translationY: -300});
    await press('Confirm');
    expect(getStoredVehicles(services)[0].hoodLineY).toBeCloseTo(
      0.5 + 32 / 360,
    );
  });

  it.each([
    ['increment', 0.8 - 4 / 360],
    ['decrement', 0.8 + 4 / 360],
  ])(
    'moves the hood line on a screen reader %s',
    async (actionName, expectedHoodLineY) => {
      const services = await startGuidesStep();
      const handle = getVisibleScreen().getByRole('adjustable', {
        name: HOOD_HANDLE,
      });
      fireEvent(handle, 'accessibilityAction', {nativeEvent: {actionName}});
      await press('Confirm');
      expect(getStoredVehicles(services)[0].hoodLineY).toBeCloseTo(
        expectedHoodLineY,
        4,
      );
    },
  );

  it('saves a hood line of 1 when no hood is visible', async () => {
    const services = await startGuidesStep();
    await press(NO_HOOD, 'checkbox');
    await press('Confirm');
    expect(getStoredVehicles(services)[0].hoodLineY).toBe(1);
  });

  it('returns to the level step when the phone moves', async () => {
    const {feed} = await startGuidesStep();
    feed.setScene(SCENES.parkedRolled);
    await advanceTime(2000);
    expectText('Level the phone');
  });

  it('stays through a brief shake of the mount', async () => {
    const {feed} = await startGuidesStep();
    feed.setScene(elapsedS =>
      elapsedS < 1 ? SCENES.parkedRolled() : SCENES.parkedLevel(),
    );
    await advanceTime(2000);
    expectText(GUIDES_TITLE);
  });
});
