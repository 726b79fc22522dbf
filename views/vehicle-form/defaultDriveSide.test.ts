import {getDefaultDriveSide} from './defaultDriveSide';

it.each([
  ['en-GB', 'right'],
  ['en-US', 'left'],
  ['ja-JP', 'right'],
  ['de-DE', 'left'],
  ['zh-Hans-SG', 'right'],
  ['zh-Hans-CN', 'left'],
])('gives %s a wheel on the %s', (localeTag, expectedSide) => {
  expect(getDefaultDriveSide(localeTag)).toBe(expectedSide);
});

it('uses the likely region of a tag that names none', () => {
  expect(getDefaultDriveSide('ja')).toBe('right');
});
