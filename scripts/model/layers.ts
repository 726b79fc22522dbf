import type {Graph, Tensor} from './graph';
import {
  ACTIVATION,
  CONCATENATION_OPTIONS,
  MUL_OPTIONS,
  PADDING,
  RESIZE_OPTIONS,
  WINDOW_OPTIONS,
  type Field,
} from './tfliteSchema';

function createWindowOptions(padding: number, stride: number): Field[] {
  return [
    [WINDOW_OPTIONS.padding, padding],
    [WINDOW_OPTIONS.strideWidth, stride],
    [WINDOW_OPTIONS.strideHeight, stride],
  ];
}

function createPoolOptions(filterSize: number): Field[] {
  return [
    ...createWindowOptions(PADDING.valid, 2),
    [WINDOW_OPTIONS.filterWidth, filterSize],
    [WINDOW_OPTIONS.filterHeight, filterSize],
  ];
}

function scaleShape(input: Tensor, factor: number): number[] {
  const [, height, width, channelCount] = input.shape;
  return [1, height * factor, width * factor, channelCount];
}

/** Adds one row or column of zeros on each side. */
function addPadding(graph: Graph, input: Tensor): Tensor {
  const [, height, width, channelCount] = input.shape;
  const paddings = graph.addInt32Constant([0, 0, 1, 1, 1, 1, 0, 0], [4, 2]);
  const shape = [1, height + 2, width + 2, channelCount];
  return graph.addOperator('PAD', [input, paddings], shape);
}

export function addReshape(
  graph: Graph,
  input: Tensor,
  shape: number[],
): Tensor {
  const inputs = [input, graph.addInt32Constant(shape)];
  return graph.addOperator('RESHAPE', inputs, shape);
}

export function addConcatenation(
  graph: Graph,
  inputs: Tensor[],
  axis: number,
): Tensor {
  const shape = [...inputs[0].shape];
  shape[axis] = inputs.reduce((sum, input) => sum + input.shape[axis], 0);
  return graph.addOperator('CONCATENATION', inputs, shape, [
    [CONCATENATION_OPTIONS.axis, axis],
  ]);
}

export function addConvolution(
  graph: Graph,
  input: Tensor,
  filter: Tensor,
  bias: Tensor,
  stride: number,
): Tensor {
  const [, height, width] = input.shape;
  // PyTorch pads symmetrically, which SAME padding matches only at stride 1.
  const paddedInput = stride === 1 ? input : addPadding(graph, input);
  return graph.addOperator(
    'CONV_2D',
    [paddedInput, filter, bias],
    [1, height / stride, width / stride, filter.shape[0]],
    createWindowOptions(stride === 1 ? PADDING.same : PADDING.valid, stride),
  );
}

export function addMultiplication(
  graph: Graph,
  input: Tensor,
  factors: number[],
  options: Field[] = [],
): Tensor {
  const inputs = [input, graph.addFloat32Constant(factors)];
  return graph.addOperator('MUL', inputs, input.shape, options);
}

/** Adds alpha * x + relu((1 - alpha) * x), since the Core ML delegate has no LEAKY_RELU. */
export function addLeakyRelu(
  graph: Graph,
  input: Tensor,
  alpha: number,
): Tensor {
  const linear = addMultiplication(graph, input, [alpha]);
  const rectified = addMultiplication(
    graph,
    input,
    [1 - alpha],
    [[MUL_OPTIONS.activation, ACTIVATION.relu]],
  );
  return graph.addOperator('ADD', [linear, rectified], input.shape);
}

/** Pads with zero instead of -infinity, which needs no PADV2 and affects only row 0 and column 0. */
export function addMaxPool(graph: Graph, input: Tensor): Tensor {
  return graph.addOperator(
    'MAX_POOL_2D',
    [addPadding(graph, input)],
    scaleShape(input, 0.5),
    createPoolOptions(3),
  );
}

/** A 2x2 average pool, which equals a half-pixel bilinear resize by 0.5. */
export function addDownsampling(graph: Graph, input: Tensor): Tensor {
  return graph.addOperator(
    'AVERAGE_POOL_2D',
    [input],
    scaleShape(input, 0.5),
    createPoolOptions(2),
  );
}

export function addUpsampling(graph: Graph, input: Tensor): Tensor {
  const shape = scaleShape(input, 2);
  const size = graph.addInt32Constant(shape.slice(1, 3));
  return graph.addOperator('RESIZE_BILINEAR', [input, size], shape, [
    [RESIZE_OPTIONS.halfPixelCenters, 1],
  ]);
}
