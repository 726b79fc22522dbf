import fc from 'fast-check';
import {createDriveAggregator} from './driveAggregator';

const SAMPLE = {gapS: 1.5, confidence: 'high', speedMps: 20, alertFired: false};

/** Each segment is [durationS, sample fields]. */
function aggregateSegments(segments, frameRateHz = 10) {
  const aggregator = createDriveAggregator(2);
  const samples = segments.flatMap(([durationS, fields]) =>
    Array(durationS * frameRateHz).fill(fields),
  );
  [...samples, {}].forEach((fields, index) =>
    aggregator.addSample({
      ...SAMPLE,
      ...fields,
      timestampMs: (index * 1000) / frameRateHz,
    }),
  );
  return aggregator.getTotals();
}

function aggregateTimestamps(timestampsMs) {
  const aggregator = createDriveAggregator(2);
  timestampsMs.forEach(timestampMs =>
    timestampMs === 'pause'
      ? aggregator.pause()
      : aggregator.addSample({...SAMPLE, timestampMs}),
  );
  return aggregator.getTotals();
}

it.each([5, 10])('totals a drive by time at %d Hz', frameRateHz => {
  const segments = [
    [10, {gapS: 1.2}],
    [20, {gapS: 2.6, confidence: 'low'}],
    [5, {confidence: 'none'}],
  ];
  expect(aggregateSegments(segments, frameRateHz)).toEqual({
    durationS: expect.closeTo(35),
    distanceDrivenM: expect.closeTo(700),
    medianGapS: 2.6,
    histogram: [0, 0, expect.closeTo(10), 0, 0, expect.closeTo(20), 0, 0, 0],
    belowThresholdS: expect.closeTo(10),
    reliableS: expect.closeTo(10),
    measuredS: expect.closeTo(30),
    alertsFired: 0,
  });
});

it.each([
  [0.49, 0],
  [0.5, 1],
  [3.99, 7],
  [4, 8],
  [60, 8],
])('puts %d s in bin %d', (gapS, binIndex) => {
  expect(aggregateSegments([[1, {gapS}]]).histogram[binIndex]).toBeCloseTo(1);
});

it('does not count a gap at the threshold as below it', () => {
  expect(aggregateSegments([[1, {gapS: 2}]]).belowThresholdS).toBe(0);
});

it('has no median without a measured sample', () => {
  expect(aggregateSegments([[5, {confidence: 'none'}]]).medianGapS).toBeNull();
});

it('counts alerts', () => {
  expect(aggregateSegments([[1, {alertFired: true}]], 2).alertsFired).toBe(2);
});

it('leaves out paused time', () => {
  expect(aggregateTimestamps([0, 500, 'pause', 60_000, 60_500]).durationS).toBe(
    1,
  );
});

it('counts a stall as duration, but only its first second as measured', () => {
  expect(aggregateTimestamps([0, 10_000])).toMatchObject({
    durationS: 10,
    measuredS: 1,
  });
});

it('counts no time twice when a timestamp goes back', () => {
  expect(aggregateTimestamps([0, 500, 250, 1000]).durationS).toBe(1);
});

describe('for any samples', () => {
  const samples = fc.array(
    fc.record({
      timestampMs: fc.integer({min: 0, max: 20_000}),
      gapS: fc.option(fc.double({min: 0, max: 25, noNaN: true})),
      confidence: fc.constantFrom('high', 'low', 'none'),
    }),
    {maxLength: 100},
  );

  function checkTotals(check) {
    fc.assert(
      fc.property(samples, sequence => {
        const aggregator = createDriveAggregator(2);
        sequence.forEach(fields =>
          aggregator.addSample({...SAMPLE, ...fields}),
        );
        check(aggregator.getTotals());
      }),
      {seed: 1},
    );
  }

  it("keeps measuredS equal to the histogram's sum", () =>
    checkTotals(({histogram, measuredS}) => {
      expect(histogram.reduce((sum, binS) => sum + binS)).toBeCloseTo(
        measuredS,
      );
    }));

  it('keeps each part within its whole', () =>
    checkTotals(({reliableS, belowThresholdS, measuredS, durationS}) => {
      expect(Math.max(reliableS, belowThresholdS)).toBeLessThanOrEqual(
        measuredS,
      );
      expect(measuredS).toBeLessThanOrEqual(durationS);
    }));

  it('gives the exact median of equally long samples within 0.005 s', () => {
    const gaps = fc.array(fc.double({min: 0, max: 25, noNaN: true}), {
      minLength: 1,
      maxLength: 50,
    });
    fc.assert(
      fc.property(gaps, gapsS => {
        const expectedS = [...gapsS].sort((first, second) => first - second)[
          Math.ceil(gapsS.length / 2) - 1
        ];
        const {medianGapS} = aggregateSegments(
          gapsS.map(gapS => [1, {gapS}]),
          1,
        );
        expect(Math.abs(medianGapS - expectedS)).toBeLessThanOrEqual(0.00501);
      }),
      {seed: 1},
    );
  });
});
