import {createFocusLock} from './focusLock';

const EMPTY_ROAD = {
  horizonRowPx: 300,
  frameRateHz: 10,
  leadBox: null,
  leadTrackId: null,
};
const WITH_LEAD = {
  ...EMPTY_ROAD,
  leadBox: [600, 280, 700, 360],
  leadTrackId: 1,
};
const HORIZON_POINT = {x: 640, y: 300};
const LEAD_POINT = {x: 650, y: 320};

async function recordFocusPoints(updates, focusOn = jest.fn(async () => {})) {
  const focusLock = createFocusLock(focusOn);
  for (const [timestampMs, config] of updates) {
    focusLock.update(timestampMs, config);
    await Promise.resolve();
  }
  return focusOn.mock.calls.flat();
}

it('renews a lock on the horizon every 10 s', async () => {
  const updates = [0, 9900, 10000].map(timestampMs => [
    timestampMs,
    EMPTY_ROAD,
  ]);
  expect(await recordFocusPoints(updates)).toEqual([
    HORIZON_POINT,
    HORIZON_POINT,
  ]);
});

it('moves the lock to the first lead', async () => {
  const updates = [
    [0, EMPTY_ROAD],
    [2000, WITH_LEAD],
  ];
  expect(await recordFocusPoints(updates)).toEqual([HORIZON_POINT, LEAD_POINT]);
});

it('keeps a lock on a lead', async () => {
  const updates = [
    [0, WITH_LEAD],
    [60000, WITH_LEAD],
    [120000, EMPTY_ROAD],
  ];
  expect(await recordFocusPoints(updates)).toEqual([LEAD_POINT]);
});

it('retries a rejected lock on a lead', async () => {
  const focusOn = jest.fn().mockRejectedValue(new Error('Metering timed out'));
  const updates = [
    [0, WITH_LEAD],
    [2000, WITH_LEAD],
  ];
  expect(await recordFocusPoints(updates, focusOn)).toHaveLength(2);
});

it('focuses inside the frame when the horizon is above it', async () => {
  const updates = [[0, {...EMPTY_ROAD, horizonRowPx: -200}]];
  expect(await recordFocusPoints(updates)).toEqual([{x: 640, y: 0}]);
});
