import {TENSOR_TYPE, type Field, type OperatorName} from './tfliteSchema';

type TensorData = Float32Array | Int32Array | Uint16Array;

export interface Tensor {
  index: number;
  name: string;
  /** NHWC for feature maps, OHWI for filters. */
  shape: number[];
  type: number;
  /** Null unless the tensor is a constant. */
  data: TensorData | null;
}

export interface Operator {
  name: OperatorName;
  inputs: Tensor[];
  output: Tensor;
  options: Field[];
}

export function countElements(shape: number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

/** The tensors and operators of a TFLite subgraph, in execution order. */
export class Graph {
  readonly tensors: Tensor[] = [];
  readonly operators: Operator[] = [];

  addTensor(
    shape: number[],
    type: number = TENSOR_TYPE.float32,
    data: TensorData | null = null,
  ): Tensor {
    const index = this.tensors.length;
    const tensor = {index, name: `t${index}`, shape, type, data};
    this.tensors.push(tensor);
    return tensor;
  }

  /** Returns the operator's output tensor. */
  addOperator(
    name: OperatorName,
    inputs: Tensor[],
    outputShape: number[],
    options: Field[] = [],
  ): Tensor {
    const output = this.addTensor(outputShape);
    this.operators.push({name, inputs, output, options});
    return output;
  }

  addInt32Constant(values: number[], shape = [values.length]): Tensor {
    return this.addTensor(shape, TENSOR_TYPE.int32, Int32Array.from(values));
  }

  addFloat32Constant(values: number[], shape = [values.length]): Tensor {
    return this.addTensor(
      shape,
      TENSOR_TYPE.float32,
      Float32Array.from(values),
    );
  }

  /** Stores bitPatterns as float16 and returns their float32 form. */
  addFloat16Constant(bitPatterns: Uint16Array, shape: number[]): Tensor {
    const stored = this.addTensor(shape, TENSOR_TYPE.float16, bitPatterns);
    return this.addOperator('DEQUANTIZE', [stored], shape);
  }
}
