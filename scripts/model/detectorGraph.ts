import {BAND_HEIGHT_PX, BAND_WIDTH_PX, CHANNEL_COUNT} from '../../vision/band';
import {Graph, type Tensor} from './graph';
import {
  addConcatenation,
  addConvolution,
  addMultiplication,
  addReshape,
} from './layers';
import {createRange, NodeConverter} from './nodeConverter';
import type {SourceModel} from './sourceModel';
import {SOFTMAX_OPTIONS} from './tfliteSchema';

/** Car, motorcycle, bus, train and truck. A box truck's rear often scores highest as a train. */
const VEHICLE_CLASS_INDICES = [2, 3, 5, 6, 7];
const COCO_CLASS_COUNT = 80;
const EDGE_COUNT = 4;
/** Each edge's distance is a distribution over 0 to 10 strides. */
const BIN_COUNT = 11;
const RGB_MEAN = [123.675, 116.28, 103.53];
const RGB_STANDARD_DEVIATION = [58.395, 57.12, 57.375];
const HEADS = [
  {nodeName: 'PartitionedCall/Add_29', stride: 8},
  {nodeName: 'PartitionedCall/Add_33', stride: 16},
  {nodeName: 'PartitionedCall/Add_37', stride: 32},
];
const CELL_AXIS = 1;

export interface DetectorGraph {
  graph: Graph;
  inputs: Tensor[];
  outputs: Tensor[];
}

/** Maps RGB in 0..1 to the standardised values that the network was trained on. */
function addNormalization(graph: Graph, image: Tensor): Tensor {
  const factors = RGB_STANDARD_DEVIATION.map(deviation => 255 / deviation);
  const scaled = addMultiplication(graph, image, factors);
  const offsets = graph.addFloat32Constant(
    RGB_MEAN.map((mean, channel) => -mean / RGB_STANDARD_DEVIATION[channel]),
  );
  return graph.addOperator('ADD', [scaled, offsets], image.shape);
}

function addScores(graph: Graph, logits: Tensor): Tensor {
  const [, height, width, classCount] = logits.shape;
  const scores = graph.addOperator('LOGISTIC', [logits], logits.shape);
  return addReshape(graph, scores, [1, height * width, classCount]);
}

/** Adds the expectation of each edge's distribution, in input pixels. */
function addDistances(graph: Graph, logits: Tensor, stride: number): Tensor {
  const cellCount = logits.shape[1] * logits.shape[2];
  const binShape = [1, cellCount, EDGE_COUNT, BIN_COUNT];
  const probabilities = graph.addOperator(
    'SOFTMAX',
    [addReshape(graph, logits, binShape)],
    binShape,
    [[SOFTMAX_OPTIONS.beta, 1]],
  );
  const binDistances = graph.addFloat32Constant(
    createRange(BIN_COUNT).map(bin => bin * stride),
    [1, 1, 1, BIN_COUNT],
  );
  const bias = graph.addFloat32Constant([0]);
  const distances = addConvolution(graph, probabilities, binDistances, bias, 1);
  return addReshape(graph, distances, [1, cellCount, EDGE_COUNT]);
}

/** Rebuilds NanoDet-g for the band's size, with only the vehicle classes. */
export function buildDetectorGraph(source: SourceModel): DetectorGraph {
  const graph = new Graph();
  const image = graph.addTensor([
    1,
    BAND_HEIGHT_PX,
    BAND_WIDTH_PX,
    CHANNEL_COUNT,
  ]);
  const converter = new NodeConverter(
    source,
    graph,
    addNormalization(graph, image),
  );
  const binChannels = createRange(EDGE_COUNT * BIN_COUNT).map(
    index => COCO_CLASS_COUNT + index,
  );
  const headScores: Tensor[] = [];
  const headDistances: Tensor[] = [];
  for (const {nodeName, stride} of HEADS) {
    const classLogits = converter.convertConvolution(
      nodeName,
      VEHICLE_CLASS_INDICES,
    );
    headScores.push(addScores(graph, classLogits));
    const binLogits = converter.convertConvolution(nodeName, binChannels);
    headDistances.push(addDistances(graph, binLogits, stride));
  }
  const scores = addConcatenation(graph, headScores, CELL_AXIS);
  const distances = addConcatenation(graph, headDistances, CELL_AXIS);
  image.name = 'image';
  scores.name = 'scores';
  distances.name = 'distances';
  return {graph, inputs: [image], outputs: [scores, distances]};
}
