import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const MODEL_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/models/vehicle-detector.tflite',
);

export const MODEL_SHA256 =
  'e45e38624e362e44fc386dbfe8c09f8994c8570269e038686998c294232f31e6';

/** Multiply-accumulates of one inference, in billions. */
export const MODEL_GMAC = 1.46;
