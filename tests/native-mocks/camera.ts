import {EventEmitter} from 'node:events';
import React from 'react';
import {View} from 'react-native';
import {
  createFrame,
  nativeFrameConverter,
  nativeResizerFactory,
} from './frames';
import {nativeTflite} from './model';
import {shareByReference} from './workletRuntime';

export const PREVIEW_TEST_ID = 'native-preview';

const SESSION_EVENT_NAMES = [
  'Started',
  'Stopped',
  'Error',
  'InterruptionStarted',
  'InterruptionEnded',
];

export const nativeCamera = {
  sessions: [] as ReturnType<typeof createSession>[],
  configurationError: null as Error | null,
  focusTo: jest.fn(async (_point, _options) => {}),
};

function createSession() {
  const events = new EventEmitter();
  const session = {
    isRunning: false,
    connection: null,
    emit: (eventName: string, value?: unknown) => events.emit(eventName, value),
    async configure([connection]) {
      if (connection && nativeCamera.configurationError) {
        throw nativeCamera.configurationError;
      }
      session.connection = connection ?? null;
      return connection ? [{focusTo: nativeCamera.focusTo, dispose() {}}] : [];
    },
    async start() {
      session.isRunning = true;
      events.emit('Started');
    },
    async stop() {
      session.isRunning = false;
    },
    dispose() {},
  };
  for (const eventName of SESSION_EVENT_NAMES) {
    session[`addOn${eventName}Listener`] = listener => {
      events.on(eventName, listener);
      return {remove: () => events.off(eventName, listener)};
    };
  }
  nativeCamera.sessions.push(session);
  return session;
}

export function getRunningSession() {
  return nativeCamera.sessions.findLast(session => session.isRunning);
}

/** Hands one frame to the running session's frame callback, if it has one. */
export function deliverFrame(overrides?: Parameters<typeof createFrame>[0]) {
  for (const {output} of getRunningSession()?.connection.outputs ?? []) {
    output.onFrame?.(createFrame(overrides));
  }
}

function createFrameOutput(options) {
  const output = shareByReference({
    options,
    thread: {id: 'com.margelo.camera.frame'},
    onFrame: undefined,
    setOnFrameCallback(onFrame) {
      output.onFrame = onFrame;
    },
    setOnFrameDroppedCallback() {},
  });
  return output;
}

const REAR_CAMERA = {id: '0', position: 'back'};

export const nativeCameraFactory = {
  cameraPermissionStatus: 'authorized',
  requestCameraPermission: jest.fn(async () => true),
  createCameraSession: async () => createSession(),
  createFrameOutput,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'right',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createDeviceFactory: async () => ({
    cameraDevices: [REAR_CAMERA],
    getDefaultCamera: () => REAR_CAMERA,
    addOnCameraDevicesChangedListener: () => ({remove() {}}),
  }),
};

const HYBRID_OBJECTS = {
  AssetLoader: nativeTflite,
  CameraFactory: nativeCameraFactory,
  FrameConverter: nativeFrameConverter,
  NativeThreadFactory: {},
  ResizerFactory: nativeResizerFactory,
  TfliteModule: nativeTflite,
  WorkletQueueFactory: {wrapThreadInQueue: () => ({})},
};

function PreviewView({hybridRef, style, onLayout}) {
  React.useEffect(() => {
    hybridRef.f({createMeteringPoint: (x, y) => ({x, y})});
  }, [hybridRef]);
  return React.createElement(View, {style, onLayout, testID: PREVIEW_TEST_ID});
}

const mockNitro = {
  NitroModules: {createHybridObject: name => HYBRID_OBJECTS[name]},
  getHostComponent: () => PreviewView,
  callback: f => ({f}),
};

jest.mock('react-native-nitro-modules', () => mockNitro);

beforeEach(() => {
  nativeCamera.sessions = [];
  nativeCamera.configurationError = null;
  nativeCameraFactory.cameraPermissionStatus = 'authorized';
});
