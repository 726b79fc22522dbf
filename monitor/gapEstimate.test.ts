import {estimateGap} from './gapEstimate';

const SPEED = {speedMps: 20, accelerationMps2: 0, variance: 0};

function createLead(overrides) {
  return {distanceM: 30, distanceVariance: 1, sizeDistanceM: 30, ...overrides};
}

it('divides distance by speed', () => {
  expect(estimateGap(createLead(), SPEED, null, null).gapS).toBe(1.5);
});

it('has no gap below 5 m/s', () => {
  expect(
    estimateGap(createLead(), {...SPEED, speedMps: 4.9}, null, null).gapS,
  ).toBeNull();
});

it.each([
  [0.29, 'high', null],
  [0.31, 'low', null],
  [0.79, 'low', null],
  [0.81, 'none', 'moderate'],
])(
  'at an uncertainty of %d s has confidence %s',
  (uncertaintyS, confidence, coarseGap) => {
    const lead = createLead({
      distanceVariance: ((uncertaintyS * 20) / 1.645) ** 2,
    });
    expect(estimateGap(lead, SPEED, null, null)).toMatchObject({
      confidence,
      coarseGap,
    });
  },
);

it('widens the uncertainty by that of the speed', () => {
  const lead = createLead({distanceVariance: 0});
  expect(
    estimateGap(lead, {...SPEED, variance: 4}, null, null).uncertaintyS,
  ).toBeCloseTo(1.645 * 0.15);
});

describe('in word mode', () => {
  it.each([
    [19, 'close'],
    [20, 'moderate'],
    [50, 'moderate'],
    [51, 'clear'],
  ])(
    'calls a size-based distance of %d m at 20 m/s %s',
    (sizeDistanceM, coarseGap) => {
      expect(
        estimateGap(createLead({sizeDistanceM}), SPEED, 'dark', null),
      ).toMatchObject({confidence: 'none', coarseGap});
    },
  );

  it('assumes 20 m/s for the word, and gives no gap, when speed is unknown', () => {
    expect(
      estimateGap(createLead({sizeDistanceM: 19}), null, 'noSpeed', null),
    ).toMatchObject({gapS: null, coarseGap: 'close'});
  });

  it('keeps the more urgent word until the gap clears its boundary by 0.1 s', () => {
    expect(
      estimateGap(createLead({sizeDistanceM: 21}), SPEED, 'dark', 'close')
        .coarseGap,
    ).toBe('close');
  });
});
