import {Asset} from 'expo-asset';
import {Platform} from 'react-native';
import {
  loadTensorflowModel,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';
import {BAND_VALUE_COUNT} from '../../vision/band';

/** The library ignores an input of the wrong size without an error. */
function assertInputSize(model: TfliteModel): void {
  const {shape, dataType} = model.inputs[0];
  const valueCount = shape.reduce((product, length) => product * length, 1);
  if (dataType !== 'float32' || valueCount !== BAND_VALUE_COUNT) {
    throw new Error(
      `Expected a model input of ${BAND_VALUE_COUNT} float32 values, received ${valueCount} ${dataType} values`,
    );
  }
}

async function loadModel(
  delegates: TensorflowModelDelegate[],
): Promise<TfliteModel> {
  // The library cannot open a required asset in an Android release; expo-asset copies it to a file.
  const asset = await Asset.fromModule(
    require('../../assets/models/vehicle-detector.tflite'),
  ).downloadAsync();
  const url = asset.localUri ?? asset.uri;
  const model = await loadTensorflowModel({url}, delegates);
  assertInputSize(model);
  return model;
}

export function loadCpuModel(): Promise<TfliteModel> {
  return loadModel([]);
}

/** Uses Core ML on iOS and the GPU on Android, or the CPU where the delegate cannot load. */
export function loadFastestModel(): Promise<TfliteModel> {
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  return loadModel([delegate]).catch(loadCpuModel);
}
