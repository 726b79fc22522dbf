// The part of tensorflow/lite/schema/schema.fbs that the detector uses.

export const SCHEMA_VERSION = 3;
export const FILE_IDENTIFIER = 'TFL3';

export const TENSOR_TYPE = {float32: 0, float16: 1, int32: 2} as const;
export const PADDING = {same: 0, valid: 1} as const;
export const ACTIVATION = {relu: 1} as const;

/** optionsType is the BuiltinOptions union's type; 0 when there are no options. */
export const OPERATORS = {
  ADD: {code: 0, version: 1, optionsType: 11},
  AVERAGE_POOL_2D: {code: 1, version: 1, optionsType: 5},
  CONCATENATION: {code: 2, version: 1, optionsType: 10},
  CONV_2D: {code: 3, version: 1, optionsType: 1},
  DEQUANTIZE: {code: 6, version: 3, optionsType: 0},
  LOGISTIC: {code: 14, version: 1, optionsType: 0},
  MAX_POOL_2D: {code: 17, version: 1, optionsType: 5},
  MUL: {code: 18, version: 1, optionsType: 21},
  RESHAPE: {code: 22, version: 1, optionsType: 0},
  RESIZE_BILINEAR: {code: 23, version: 3, optionsType: 15},
  SOFTMAX: {code: 25, version: 1, optionsType: 9},
  PAD: {code: 34, version: 1, optionsType: 0},
} as const;

export type OperatorName = keyof typeof OPERATORS;

/** A field's slot in its table, and its FlatBuffers type. */
export type FieldDefinition = readonly [
  slot: number,
  type: 'Int8' | 'Int32' | 'Float32' | 'Offset',
];

export type Field = readonly [definition: FieldDefinition, value: number];

export const MODEL_TABLE = {
  version: [0, 'Int32'],
  operatorCodes: [1, 'Offset'],
  subgraphs: [2, 'Offset'],
  description: [3, 'Offset'],
  buffers: [4, 'Offset'],
} as const;

export const OPERATOR_CODE_TABLE = {
  deprecatedBuiltinCode: [0, 'Int8'],
  version: [2, 'Int32'],
  builtinCode: [3, 'Int32'],
} as const;

export const SUBGRAPH_TABLE = {
  tensors: [0, 'Offset'],
  inputs: [1, 'Offset'],
  outputs: [2, 'Offset'],
  operators: [3, 'Offset'],
  name: [4, 'Offset'],
} as const;

export const TENSOR_TABLE = {
  shape: [0, 'Offset'],
  type: [1, 'Int8'],
  buffer: [2, 'Int32'],
  name: [3, 'Offset'],
} as const;

export const OPERATOR_TABLE = {
  opcodeIndex: [0, 'Int32'],
  inputs: [1, 'Offset'],
  outputs: [2, 'Offset'],
  optionsType: [3, 'Int8'],
  options: [4, 'Offset'],
} as const;

export const BUFFER_TABLE = {data: [0, 'Offset']} as const;

/** Pool2DOptions; Conv2DOptions shares the first three fields. */
export const WINDOW_OPTIONS = {
  padding: [0, 'Int8'],
  strideWidth: [1, 'Int32'],
  strideHeight: [2, 'Int32'],
  filterWidth: [3, 'Int32'],
  filterHeight: [4, 'Int32'],
} as const;

export const CONCATENATION_OPTIONS = {axis: [0, 'Int32']} as const;
export const MUL_OPTIONS = {activation: [0, 'Int8']} as const;
export const RESIZE_OPTIONS = {halfPixelCenters: [3, 'Int8']} as const;
export const SOFTMAX_OPTIONS = {beta: [0, 'Float32']} as const;
