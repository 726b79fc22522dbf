import {getGlobalLiteRtPromise, loadLiteRt} from '@litertjs/core';
import {Asset} from 'expo-asset';
import {loadDetector} from '../recording/detector';
import type {RunDetector} from '../recording/detector';

const WASM_DIRECTORY_URL = '/wasm/';
const MODEL_MODULE = require('../../assets/models/vehicle-detector.tflite');

/** Compiles the model file that the phone runs. */
export async function loadBrowserDetector(): Promise<RunDetector> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(WASM_DIRECTORY_URL));
  const {uri} = Asset.fromModule(MODEL_MODULE);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return loadDetector(new Uint8Array(await response.arrayBuffer()));
}
