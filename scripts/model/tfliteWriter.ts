import {Builder} from 'flatbuffers';
import type {DetectorGraph} from './detectorGraph';
import type {Operator, Tensor} from './graph';
import {
  BUFFER_TABLE,
  FILE_IDENTIFIER,
  MODEL_TABLE,
  OPERATOR_CODE_TABLE,
  OPERATOR_TABLE,
  OPERATORS,
  SCHEMA_VERSION,
  SUBGRAPH_TABLE,
  TENSOR_TABLE,
  type Field,
  type OperatorName,
} from './tfliteSchema';

const DESCRIPTION = 'NanoDet-g (Apache-2.0, RangiLyu), vehicle classes';
const INITIAL_BYTE_COUNT = 2 ** 23;
const ELEMENT_BYTE_COUNT = 4;
const BUFFER_ALIGNMENT = 16;
/** The schema reserves buffer 0, empty, for tensors without data. */
const EMPTY_BUFFER_INDEX = 0;

function writeTable(builder: Builder, fields: Field[]): number {
  builder.startObject(Math.max(0, ...fields.map(([[slot]]) => slot + 1)));
  for (const [[slot, type], value] of fields) {
    builder[`addField${type}`](slot, value, 0);
  }
  return builder.endObject();
}

function writeVector(
  builder: Builder,
  type: 'Int32' | 'Offset',
  values: number[],
): number {
  builder.startVector(ELEMENT_BYTE_COUNT, values.length, ELEMENT_BYTE_COUNT);
  // A FlatBuffer is written back to front.
  for (const value of values.toReversed()) {
    builder[`add${type}`](value);
  }
  return builder.endVector();
}

function writeTensorIndices(builder: Builder, tensors: Tensor[]): number {
  const indices = tensors.map(tensor => tensor.index);
  return writeVector(builder, 'Int32', indices);
}

function writeBuffer(builder: Builder, bytes: Uint8Array): number {
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  for (let index = bytes.length - 1; index >= 0; index--) {
    builder.writeInt8(bytes[index]);
  }
  return writeTable(builder, [[BUFFER_TABLE.data, builder.endVector()]]);
}

/** Appends a constant tensor's data to buffers. */
function writeTensor(
  builder: Builder,
  tensor: Tensor,
  buffers: number[],
): number {
  const shape = writeVector(builder, 'Int32', tensor.shape);
  const bufferIndex = tensor.data ? buffers.length : EMPTY_BUFFER_INDEX;
  if (tensor.data) {
    buffers.push(writeBuffer(builder, new Uint8Array(tensor.data.buffer)));
  }
  return writeTable(builder, [
    [TENSOR_TABLE.shape, shape],
    [TENSOR_TABLE.type, tensor.type],
    [TENSOR_TABLE.buffer, bufferIndex],
    [TENSOR_TABLE.name, builder.createString(tensor.name)],
  ]);
}

function writeOperator(
  builder: Builder,
  {name, inputs, output, options}: Operator,
  operatorNames: OperatorName[],
): number {
  const fields: Field[] = [
    [OPERATOR_TABLE.opcodeIndex, operatorNames.indexOf(name)],
    [OPERATOR_TABLE.inputs, writeTensorIndices(builder, inputs)],
    [OPERATOR_TABLE.outputs, writeTensorIndices(builder, [output])],
  ];
  const {optionsType} = OPERATORS[name];
  if (optionsType !== 0) {
    fields.push(
      [OPERATOR_TABLE.optionsType, optionsType],
      [OPERATOR_TABLE.options, writeTable(builder, options)],
    );
  }
  return writeTable(builder, fields);
}

function writeOperatorCode(builder: Builder, name: OperatorName): number {
  const {code, version} = OPERATORS[name];
  return writeTable(builder, [
    [OPERATOR_CODE_TABLE.deprecatedBuiltinCode, code],
    [OPERATOR_CODE_TABLE.version, version],
    [OPERATOR_CODE_TABLE.builtinCode, code],
  ]);
}

/** Returns the bytes of a .tflite file. */
export function serializeModel({
  graph,
  inputs,
  outputs,
}: DetectorGraph): Uint8Array {
  const builder = new Builder(INITIAL_BYTE_COUNT);
  builder.forceDefaults(true);
  const operatorNames = [...new Set(graph.operators.map(({name}) => name))];
  const buffers = [writeTable(builder, [])];
  const tensors = graph.tensors.map(tensor =>
    writeTensor(builder, tensor, buffers),
  );
  const operators = graph.operators.map(operator =>
    writeOperator(builder, operator, operatorNames),
  );
  const subgraph = writeTable(builder, [
    [SUBGRAPH_TABLE.tensors, writeVector(builder, 'Offset', tensors)],
    [SUBGRAPH_TABLE.inputs, writeTensorIndices(builder, inputs)],
    [SUBGRAPH_TABLE.outputs, writeTensorIndices(builder, outputs)],
    [SUBGRAPH_TABLE.operators, writeVector(builder, 'Offset', operators)],
    [SUBGRAPH_TABLE.name, builder.createString('main')],
  ]);
  const codes = operatorNames.map(name => writeOperatorCode(builder, name));
  const model = writeTable(builder, [
    [MODEL_TABLE.version, SCHEMA_VERSION],
    [MODEL_TABLE.operatorCodes, writeVector(builder, 'Offset', codes)],
    [MODEL_TABLE.subgraphs, writeVector(builder, 'Offset', [subgraph])],
    [MODEL_TABLE.description, builder.createString(DESCRIPTION)],
    [MODEL_TABLE.buffers, writeVector(builder, 'Offset', buffers)],
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
