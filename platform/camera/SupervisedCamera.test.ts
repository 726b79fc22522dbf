import {
  deliverFrame,
  getRunningSession,
  nativeCamera,
  nativeDeviceStatus,
  PREVIEW_TEST_ID,
  setAppState,
  setWindowSize,
} from '../../tests/native-mocks';
import {
  advanceTime,
  renderCamera,
  streamFrames,
} from '../../tests/native-mocks/cameraHarness';
import {act, fireEvent, screen} from '@testing-library/react-native';

/** Renders after every second, so that a restart takes effect between timeouts. */
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index++) {
    await advanceTime(1000);
  }
}

const emitSessionEvent = (eventName, value?) =>
  act(async () => getRunningSession().emit(eventName, value));

const changeAppState = state => act(async () => setAppState(state));

describe('the session', () => {
  it('has stabilisation off', async () => {
    await renderCamera();
    expect(getRunningSession().connection.constraints).toEqual(
      expect.arrayContaining([
        {videoStabilizationMode: 'off'},
        {previewStabilizationMode: 'off'},
      ]),
    );
  });

  it('stops while inactive', async () => {
    const {setActive} = await renderCamera();
    await setActive(false);
    expect(getRunningSession()).toBeUndefined();
  });

  it('stops in the background', async () => {
    await renderCamera();
    await changeAppState('background');
    expect(getRunningSession()).toBeUndefined();
  });

  it('resumes in the foreground', async () => {
    const {observations} = await renderCamera();
    await changeAppState('background');
    await changeAppState('active');
    await streamFrames(33);
    expect(observations).toHaveLength(1);
  });

  it('discards a frame that is in progress when it stops', async () => {
    const {observations, setActive} = await renderCamera();
    deliverFrame();
    await setActive(false);
    expect(observations).toEqual([]);
  });

  it('is replaced when the interface rotates to landscape', async () => {
    setWindowSize(390, 844);
    await renderCamera();
    await act(async () => setWindowSize(844, 390));
    expect(getRunningSession()).toBe(nativeCamera.sessions[1]);
  });

  it("does not inherit the previous preview's frame rate", async () => {
    const {camera, unmount} = await renderCamera();
    camera.setFrameConfig({
      horizonRowPx: null,
      frameRateHz: 5,
      leadBox: null,
      leadTrackId: null,
    });
    unmount();
    const {observations} = await renderCamera(camera);
    await streamFrames(1000);
    expect(observations).toHaveLength(10);
  });
});

describe('the watchdog', () => {
  it('leaves a streaming camera running', async () => {
    await renderCamera();
    for (let index = 0; index < 8; index++) {
      deliverFrame();
      await advanceSeconds(1);
    }
    expect(nativeCamera.sessions).toHaveLength(1);
  });

  it('restarts a camera after 5 s without frames', async () => {
    await renderCamera();
    await advanceSeconds(5);
    expect(getRunningSession()).toBe(nativeCamera.sessions[1]);
  });

  it('reports a camera that two restarts do not recover', async () => {
    const {failures} = await renderCamera();
    await advanceSeconds(15);
    expect(failures).toEqual([
      {
        source: 'camera',
        error: new Error('No frame within 5000 ms after 2 camera restarts'),
      },
    ]);
  });

  it('counts only consecutive restarts', async () => {
    const {failures} = await renderCamera();
    await advanceSeconds(10);
    await streamFrames(33);
    await advanceSeconds(10);
    expect(failures).toEqual([]);
  });

  it('restarts a camera 1 s after an error', async () => {
    await renderCamera();
    await emitSessionEvent('Error', new Error('Media services were reset'));
    await advanceSeconds(1);
    expect(getRunningSession()).toBe(nativeCamera.sessions[1]);
  });

  it('reports the error of a camera that cannot be configured', async () => {
    const error = new Error('Camera Permission not yet granted!');
    nativeCamera.configurationError = error;
    const {failures} = await renderCamera();
    await advanceSeconds(7);
    expect(failures).toEqual([{source: 'camera', error}]);
  });

  it('reports a camera without a focal length instead of guessing one', async () => {
    const error = new Error('Camera 0 reports no focal length or sensor size');
    nativeDeviceStatus.getFocalLengthRatio.mockImplementation(() => {
      throw error;
    });
    const {failures} = await renderCamera();
    await advanceSeconds(7);
    expect(failures).toEqual([{source: 'camera', error}]);
  });

  it.each([
    [
      'an interruption',
      () =>
        emitSessionEvent(
          'InterruptionStarted',
          'video-device-in-use-by-another-client',
        ),
    ],
    ['the background', () => changeAppState('background')],
  ])('waits during %s', async (_name, pauseCamera) => {
    await renderCamera();
    await pauseCamera();
    await advanceSeconds(20);
    expect(nativeCamera.sessions).toHaveLength(1);
  });

  it.each([
    ['ends', 'InterruptionEnded'],
    ['turns into an error', 'Error'],
  ])('resumes when an interruption %s', async (_name, eventName) => {
    await renderCamera();
    await emitSessionEvent('InterruptionStarted', 'unknown');
    await emitSessionEvent(eventName, new Error('Fatal camera error'));
    await advanceSeconds(5);
    expect(nativeCamera.sessions).toHaveLength(2);
  });
});

describe('focus', () => {
  it("is locked on the preview's centre, with automatic exposure", async () => {
    await renderCamera();
    fireEvent(screen.getByTestId(PREVIEW_TEST_ID), 'layout', {
      nativeEvent: {layout: {width: 800, height: 450}},
    });
    await streamFrames(33);
    expect(nativeCamera.focusTo).toHaveBeenCalledWith(
      {x: 400, y: 225},
      {modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null},
    );
  });

  it('is locked again after a resume', async () => {
    await renderCamera();
    await streamFrames(100);
    await changeAppState('background');
    await changeAppState('active');
    await streamFrames(100);
    expect(nativeCamera.focusTo).toHaveBeenCalledTimes(2);
  });
});
