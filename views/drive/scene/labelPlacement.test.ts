import fc from 'fast-check';
import {doRectsOverlap, placeLabels} from './labelPlacement';

const SIZE = {width: 60, height: 24};
const BOUNDS = {left: 0, top: 100, width: 800, height: 280};
const AREA = {bounds: BOUNDS, obstacles: []};
const VEHICLE_RECT = {left: 380, top: 200, width: 40, height: 30};

function createRequest(trackId, vehicleRect, previousSlotIndex) {
  return {trackId, vehicleRect, size: SIZE, previousSlotIndex};
}

it('centres a label above its vehicle', () => {
  const labels = placeLabels([createRequest(1, VEHICLE_RECT)], AREA);

  expect(labels.get(1).rect).toEqual({...SIZE, left: 370, top: 172});
});

it('keeps the label of a tall vehicle under the top bar', () => {
  const truckRect = {left: 300, top: 20, width: 200, height: 300};

  const labels = placeLabels([createRequest(1, truckRect)], AREA);

  expect(labels.get(1).rect.top).toBe(BOUNDS.top);
});

it("moves a neighbour's label aside", () => {
  const labels = placeLabels(
    [
      createRequest(1, VEHICLE_RECT),
      createRequest(2, {...VEHICLE_RECT, left: 425}),
    ],
    AREA,
  );

  expect(labels.get(2).rect.left).toBeGreaterThanOrEqual(430);
});

it('keeps a label in its slot while the preferred one is barely free', () => {
  const labels = placeLabels(
    [
      createRequest(1, VEHICLE_RECT),
      createRequest(2, {...VEHICLE_RECT, left: 442}, 2),
    ],
    AREA,
  );

  expect(labels.get(2).slotIndex).toBe(2);
});

it('never overlaps a label with another label or a control', () => {
  const vehicleRects = fc.array(
    fc.record({
      left: fc.integer({min: -50, max: 800}),
      top: fc.integer({min: 0, max: 350}),
      width: fc.integer({min: 5, max: 300}),
      height: fc.integer({min: 5, max: 300}),
    }),
    {maxLength: 20},
  );
  const control = {left: 0, top: 280, width: 300, height: 100};
  fc.assert(
    fc.property(vehicleRects, rects => {
      const labels = placeLabels(
        rects.map((rect, trackId) => createRequest(trackId, rect)),
        {bounds: BOUNDS, obstacles: [control]},
      );
      const placed = [control, ...[...labels.values()].map(({rect}) => rect)];
      return placed.every((rect, index) =>
        placed.slice(index + 1).every(other => !doRectsOverlap(rect, other)),
      );
    }),
    {seed: 1},
  );
});
