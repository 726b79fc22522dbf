import {act, fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createPremiumEntitlement} from '../dev/seeds';
import {advanceTime, getVisibleScreen, press} from './support/app';
import {
  loadStoredDrives,
  loadStoredState,
  performGesture,
  queryPart,
  startDrive,
} from './support/drive';

const FIRST_APPROACH_MS = 5000;
const VOICE_SETTINGS = {alertStyle: 'voice', soundPackId: 'sonar'};

async function playFirstAlert(seed) {
  const {audio} = await startDrive(
    {scene: 'approaches', seed},
    FIRST_APPROACH_MS,
  );
  return audio.playedAlerts;
}

function performAccessibilityAction(actionName) {
  const view = getVisibleScreen().getByRole('img', {name: 'Camera view'});
  act(() =>
    fireEvent(view, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

describe('the alert', () => {
  it('is the Classic tone by default', async () => {
    expect(await playFirstAlert({})).toMatchObject([
      {soundPackId: 'classic', speech: null},
    ]);
  });

  it('is the chosen voice and sound pack with Premium', async () => {
    const alerts = await playFirstAlert({
      settings: VOICE_SETTINGS,
      entitlement: createPremiumEntitlement(),
    });

    expect(alerts).toMatchObject([
      {
        soundPackId: 'sonar',
        speech: {text: expect.stringMatching(/\w/), languageTag: 'en-GB'},
      },
    ]);
  });

  it('is the Classic tone without Premium, whatever was chosen', async () => {
    expect(await playFirstAlert({settings: VOICE_SETTINGS})).toMatchObject([
      {soundPackId: 'classic', speech: null},
    ]);
  });

  it('is counted with sound off', async () => {
    const services = await startDrive(
      {scene: 'approaches', seed: {settings: {soundOn: false}}},
      FIRST_APPROACH_MS,
    );

    await press('Stop');

    expect(await loadStoredDrives(services)).toMatchObject([{alertsFired: 1}]);
  });
});

describe('a long press', () => {
  it('mutes the next alert', async () => {
    const {audio} = await startDrive({scene: 'approaches'}, 500);

    await performGesture('scene-long-press');
    await advanceTime(FIRST_APPROACH_MS);

    expect(audio.playedAlerts).toEqual([]);
  });

  it('silences the alert that is playing', async () => {
    const {audio} = await startDrive({scene: 'approaches'}, FIRST_APPROACH_MS);

    await performGesture('scene-long-press');

    expect(audio.stopCount).toBe(1);
  });

  it('shows the muted icon', async () => {
    await startDrive({scene: 'safe'});

    await performGesture('scene-long-press');

    expect(getVisibleScreen().getByLabelText('Sound off')).toBeOnTheScreen();
  });

  it('turns sound back on, and stores that', async () => {
    const services = await startDrive({
      scene: 'safe',
      seed: {settings: {soundOn: false}},
    });

    await performGesture('scene-long-press');

    expect((await loadStoredState(services)).settings.soundOn).toBe(true);
  });
});

describe('a screen reader', () => {
  it('can mute', async () => {
    await startDrive({scene: 'safe'});

    performAccessibilityAction('toggleSound');

    expect(getVisibleScreen().getByLabelText('Sound off')).toBeOnTheScreen();
  });

  it('can switch views', async () => {
    await startDrive({scene: 'safe'});

    performAccessibilityAction('activate');

    expect(queryPart('lead-vehicle')).not.toBeNull();
  });

  it('hears changes of state and no numbers', async () => {
    await startDrive({scene: 'approaches'}, 1000);
    const announce = AccessibilityInfo.announceForAccessibility;
    announce.mockClear();

    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
      await advanceTime(100);
    }

    expect(announce.mock.calls).toEqual([
      ['Closing fast'],
      ['Following close'],
    ]);
  });
});
