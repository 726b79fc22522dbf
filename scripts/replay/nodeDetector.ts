import {readFileSync} from 'node:fs';
import path from 'node:path';
import {compileFunction} from 'node:vm';
import {loadLiteRt} from '@litertjs/core';
import {loadDetector, type RunDetector} from '../../dev/recording/detector';
import {MODEL_PATH, PROJECT_DIRECTORY} from '../model/modelFile';

const WASM_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@litertjs/core/wasm/',
);

/** LiteRT.js logs a stack trace when it finds no adapter, but accepts one without a device. */
const ADAPTER_WITHOUT_DEVICE = {
  limits: {},
  features: new Set(),
  requestDevice: async () => null,
};

/** Runs LiteRT's Emscripten loader, which is CommonJS in an ES module package and so cannot be required. */
function importScripts(scriptPath: string): void {
  const runScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`,
    ['require', '__dirname', '__filename'],
    {filename: scriptPath},
  );
  runScript(require, path.dirname(scriptPath), scriptPath);
}

async function loadNodeDetector(): Promise<RunDetector> {
  // LiteRT.js expects the globals of a web worker.
  Object.assign(globalThis, {self: globalThis, importScripts});
  Object.defineProperty(globalThis, 'navigator', {
    value: {gpu: {requestAdapter: async () => ADAPTER_WITHOUT_DEVICE}},
    configurable: true,
  });
  await loadLiteRt(WASM_DIRECTORY);
  return loadDetector(readFileSync(MODEL_PATH));
}

let detectorPromise: Promise<RunDetector> | undefined;

/** Loads the model on first use, so recordings without images never do. */
export const runNodeDetector: RunDetector = async pixels => {
  detectorPromise ??= loadNodeDetector();
  return (await detectorPromise)(pixels);
};
