import {readFileSync} from 'node:fs';
import path from 'node:path';
import {countElements} from './graph';

export interface SourceNode {
  name: string;
  op: string;
  input: string[];
  attr: {alpha: {f: number}; strides: {list: {i: string[]}}};
}

export interface SourceWeight {
  shape: number[];
  /** float16 bit patterns. */
  data: Uint16Array;
}

/** A TensorFlow.js graph model, with nodes and float16 weights by name. */
export interface SourceModel {
  nodes: Map<string, SourceNode>;
  weights: Map<string, SourceWeight>;
}

interface WeightEntry {
  name: string;
  shape: number[];
  /** Present on float16 weights; the others are int32 shape constants. */
  quantization?: unknown;
}

interface GraphFile {
  modelTopology: {node: SourceNode[]};
  weightsManifest: {weights: WeightEntry[]}[];
}

function splitWeights(
  entries: WeightEntry[],
  bytes: Uint8Array,
): Map<string, SourceWeight> {
  const weights = new Map<string, SourceWeight>();
  let byteOffset = 0;
  for (const {name, shape, quantization} of entries) {
    const {BYTES_PER_ELEMENT} = quantization ? Uint16Array : Int32Array;
    const endOffset = byteOffset + countElements(shape) * BYTES_PER_ELEMENT;
    if (quantization) {
      const copy = new Uint8Array(bytes.subarray(byteOffset, endOffset));
      weights.set(name, {shape, data: new Uint16Array(copy.buffer)});
    }
    byteOffset = endOffset;
  }
  return weights;
}

/** Reads nanodet.json and nanodet.bin from modelDirectory. */
export function readSourceModel(modelDirectory: string): SourceModel {
  const graphFile: GraphFile = JSON.parse(
    readFileSync(path.join(modelDirectory, 'nanodet.json'), 'utf8'),
  );
  return {
    nodes: new Map(graphFile.modelTopology.node.map(node => [node.name, node])),
    weights: splitWeights(
      graphFile.weightsManifest[0].weights,
      readFileSync(path.join(modelDirectory, 'nanodet.bin')),
    ),
  };
}

/** Returns the node or weight called name, or throws. */
export function getByName<Value>(
  values: Map<string, Value>,
  name: string,
): Value {
  const value = values.get(name);
  if (value === undefined) {
    throw new Error(`The source model has no node or weight named "${name}"`);
  }
  return value;
}
