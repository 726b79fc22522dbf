import {classifyGap} from './gapZone';

it.each([
  [2, 'safe'],
  [1.99, 'followingClose'],
  [1.2, 'followingClose'],
  [1.19, 'closingFast'],
])('classifies %d s as %s at a 2 s threshold', (gapS, zone) => {
  expect(classifyGap(gapS, 2)).toBe(zone);
});
