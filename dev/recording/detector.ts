import {loadAndCompile, Tensor} from '@litertjs/core';
import {BAND_HEIGHT_PX, BAND_WIDTH_PX, CHANNEL_COUNT} from '../../vision/band';
import type {ModelOutputs} from '../../vision/types';

const INPUT_SHAPE = [1, BAND_HEIGHT_PX, BAND_WIDTH_PX, CHANNEL_COUNT];

export type RunDetector = (
  pixels: Float32Array<ArrayBuffer>,
) => Promise<ModelOutputs>;

/** Compiles the model for WebAssembly. The caller has awaited LiteRT's loadLiteRt. */
export async function loadDetector(
  modelBytes: Uint8Array,
): Promise<RunDetector> {
  const model = await loadAndCompile(modelBytes, {accelerator: 'wasm'});
  return async pixels => {
    const input = new Tensor(pixels, INPUT_SHAPE);
    const outputs = await model.run([input]).finally(() => input.delete());
    const [scores, distances] = outputs.map(output => {
      const values = new Float32Array(output.toTypedArray());
      output.delete();
      return values;
    });
    return {scores, distances};
  };
}
