import {classifyBin, computeBarWidth, computeGapX} from './histogramLayout';

it('colours each bin by the zone of its centre', () => {
  expect([1, 2, 3, 4].map(binIndex => classifyBin(binIndex, 2))).toEqual([
    'closingFast',
    'followingClose',
    'followingClose',
    'safe',
  ]);
});

it('ends the last bar at the right edge of the chart', () => {
  expect(computeGapX(4, 310) + computeBarWidth(310)).toBeCloseTo(310);
});
