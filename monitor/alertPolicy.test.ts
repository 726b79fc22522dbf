import fc from 'fast-check';
import {createAlertPolicy} from './alertPolicy';

const CLOSING = {state: 'closingFast', speedMps: 20, closingRateMps: 4};
const STEADY = {...CLOSING, closingRateMps: 0};
const SAFE = {...STEADY, state: 'safe'};

function findAlertTimes(durationS, getInput) {
  const policy = createAlertPolicy();
  return Array.from({length: durationS * 10}, (_, index) => index / 10).filter(
    timeS =>
      policy.shouldAlert({
        timestampMs: Math.round(timeS * 1000),
        ...getInput(timeS),
      }),
  );
}

describe('while closing', () => {
  it('acceptance 5: alerts at exactly 0, 20 and 40 s', () => {
    expect(findAlertTimes(60, () => CLOSING)).toEqual([0, 20, 40]);
  });

  it('alerts six times, then waits until the first is 10 minutes old', () => {
    expect(findAlertTimes(610, () => CLOSING)).toEqual([
      0, 20, 40, 60, 80, 100, 600.1,
    ]);
  });

  it('alerts without a known speed', () => {
    expect(findAlertTimes(1, () => ({...CLOSING, speedMps: null}))).toEqual([
      0,
    ]);
  });

  it('is silent outside the red state', () => {
    expect(
      findAlertTimes(10, () => ({...CLOSING, state: 'followingClose'})),
    ).toEqual([]);
  });
});

describe('at a steady short gap', () => {
  it('alerts once, after 3 s', () => {
    expect(findAlertTimes(120, () => STEADY)).toEqual([3]);
  });

  it('is silent while the gap is opening', () => {
    expect(findAlertTimes(10, () => ({...STEADY, closingRateMps: -1}))).toEqual(
      [],
    );
  });

  it('is silent without a known speed', () => {
    expect(findAlertTimes(10, () => ({...STEADY, speedMps: null}))).toEqual([]);
  });

  it('restarts the 3 s after a break', () => {
    expect(findAlertTimes(10, timeS => (timeS === 2 ? SAFE : STEADY))).toEqual([
      5.1,
    ]);
  });

  it('keeps the episode through a 1 s break', () => {
    expect(
      findAlertTimes(60, timeS => (Math.floor(timeS) === 30 ? SAFE : STEADY)),
    ).toEqual([3]);
  });

  it('does not follow up an episode that began with a closing alert', () => {
    expect(findAlertTimes(60, timeS => (timeS < 1 ? CLOSING : STEADY))).toEqual(
      [0],
    );
  });

  it('spends at most three alerts, and leaves one for a braking lead', () => {
    const getEpisodes = timeS => (timeS % 30 < 10 ? STEADY : SAFE);
    expect(
      findAlertTimes(201, timeS =>
        timeS < 200 ? getEpisodes(timeS) : CLOSING,
      ),
    ).toEqual([3, 33, 63, 200]);
  });
});

describe('for any samples and timestamps', () => {
  const steps = fc.array(
    fc.record({
      stepMs: fc.oneof(
        {weight: 8, arbitrary: fc.integer({min: 0, max: 30_000})},
        {weight: 1, arbitrary: fc.integer({min: -700_000, max: 700_000})},
      ),
      input: fc.constantFrom(CLOSING, CLOSING, STEADY, SAFE),
    }),
    {minLength: 50, maxLength: 300},
  );

  function checkAlertSpacing(alertCount, minSpanMs) {
    fc.assert(
      fc.property(steps, sequence => {
        const policy = createAlertPolicy();
        let timestampMs = 0;
        const timesMs = sequence.flatMap(({stepMs, input}) => {
          timestampMs += stepMs;
          return policy.shouldAlert({timestampMs, ...input})
            ? [timestampMs]
            : [];
        });
        timesMs.slice(alertCount).forEach((timeMs, index) => {
          expect(timeMs - timesMs[index]).toBeGreaterThanOrEqual(minSpanMs);
        });
      }),
      {seed: 1},
    );
  }

  it('keeps 20 s between alerts', () => checkAlertSpacing(1, 20_000));

  it('allows no seventh alert within 10 minutes', () =>
    checkAlertSpacing(6, 600_000));
});
