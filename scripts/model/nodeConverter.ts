import type {Graph, Tensor} from './graph';
import {
  addConcatenation,
  addConvolution,
  addDownsampling,
  addLeakyRelu,
  addMaxPool,
  addUpsampling,
} from './layers';
import {
  getByName,
  type SourceModel,
  type SourceNode,
  type SourceWeight,
} from './sourceModel';

const INPUT_NODE_NAME = 'input_1';
const DOWNSAMPLING_NODE_PATTERN = /resize_[23]/;
const CHANNEL_AXIS = 3;
const IMAGE_CHANNEL_COUNT = 3;

export function createRange(length: number): number[] {
  return Array.from({length}, (_, index) => index);
}

/** Transposes an HWIO filter to OHWI, keeping only outputChannels. */
function transposeFilter(
  {shape, data}: SourceWeight,
  outputChannels: number[],
): Uint16Array {
  const [kernelSize, , inputCount, outputCount] = shape;
  // The first layer was trained on BGR, and the app supplies RGB.
  const inputChannels =
    inputCount === IMAGE_CHANNEL_COUNT
      ? createRange(inputCount).reverse()
      : createRange(inputCount);
  return Uint16Array.from(
    outputChannels.flatMap(output =>
      createRange(kernelSize * kernelSize).flatMap(tap =>
        inputChannels.map(
          input => data[(tap * inputCount + input) * outputCount + output],
        ),
      ),
    ),
  );
}

/** Adds source nodes to graph on demand, each once and after its inputs. */
export class NodeConverter {
  private readonly outputsByNodeName = new Map<string, Tensor>();

  constructor(
    private readonly source: SourceModel,
    private readonly graph: Graph,
    normalizedImage: Tensor,
  ) {
    this.outputsByNodeName.set(INPUT_NODE_NAME, normalizedImage);
  }

  /** Converts a Conv2D and the Add of its bias, keeping outputChannels or all channels. */
  convertConvolution(biasNodeName: string, outputChannels?: number[]): Tensor {
    const {graph} = this;
    const {nodes, weights} = this.source;
    const [convolutionName, biasName] = getByName(nodes, biasNodeName).input;
    const convolution = getByName(nodes, convolutionName);
    const filter = getByName(weights, convolution.input[1]);
    const bias = getByName(weights, biasName);
    const [kernelSize, , inputCount, outputCount] = filter.shape;
    const channels = outputChannels ?? createRange(outputCount);
    const filterShape = [channels.length, kernelSize, kernelSize, inputCount];
    return addConvolution(
      graph,
      this.convertNode(convolution.input[0]),
      graph.addFloat16Constant(transposeFilter(filter, channels), filterShape),
      graph.addFloat16Constant(
        Uint16Array.from(channels, channel => bias.data[channel]),
        [channels.length],
      ),
      Number(convolution.attr.strides.list.i[1]),
    );
  }

  private convertNode(name: string): Tensor {
    const output =
      this.outputsByNodeName.get(name) ??
      this.convertOperation(getByName(this.source.nodes, name));
    this.outputsByNodeName.set(name, output);
    return output;
  }

  private convertOperation(node: SourceNode): Tensor {
    if (node.op === 'Add' && this.source.weights.has(node.input[1])) {
      return this.convertConvolution(node.name);
    }
    const {graph} = this;
    const input = this.convertNode(node.input[0]);
    switch (node.op) {
      // The layout stays NHWC, and each consumer adds its own padding.
      case 'Transpose':
      case 'Pad':
      case 'PadV2':
        return input;
      case 'Add': {
        const addend = this.convertNode(node.input[1]);
        return graph.addOperator('ADD', [input, addend], input.shape);
      }
      case 'LeakyRelu':
        return addLeakyRelu(graph, input, node.attr.alpha.f);
      case 'ConcatV2': {
        // The last input is the axis.
        const parts = node.input.slice(0, -1).map(n => this.convertNode(n));
        return addConcatenation(graph, parts, CHANNEL_AXIS);
      }
      case 'MaxPool':
        return addMaxPool(graph, input);
      case 'ResizeBilinear':
        return DOWNSAMPLING_NODE_PATTERN.test(node.name)
          ? addDownsampling(graph, input)
          : addUpsampling(graph, input);
      default:
        throw new Error(`Unsupported op "${node.op}" in node "${node.name}"`);
    }
  }
}
