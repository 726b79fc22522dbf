import {selectBannerState} from './bannerState';

function selectState({lead = {}, ...overrides}) {
  return selectBannerState({
    thresholdS: 2,
    speedMps: 20,
    gapS: 3,
    issue: null,
    previousState: null,
    lead: lead && {
      distanceM: 60,
      closingRateMps: 0,
      isClosingConfirmed: true,
      ...lead,
    },
    ...overrides,
  });
}

const NO_SPEED = {speedMps: null, gapS: null};

it.each([
  [
    'slowTraffic',
    'below 5 m/s, even when closing',
    {speedMps: 4.9, gapS: null, lead: {distanceM: 5, closingRateMps: 4}},
  ],
  ['clearRoad', 'without a lead', {lead: null}],
  [
    'clearRoad',
    'without a lead or speed',
    {...NO_SPEED, lead: null, issue: 'noSpeed'},
  ],
  ['noVisibility', 'without a lead in the dark', {lead: null, issue: 'dark'}],
  ['safe', 'at the threshold', {gapS: 2}],
  ['followingClose', 'below the threshold', {gapS: 1.9}],
  ['closingFast', 'below 0.6 of the threshold', {gapS: 1.1}],
  [
    'closingFast',
    'closing at 3 m/s below the threshold',
    {gapS: 1.9, lead: {closingRateMps: 3}},
  ],
  [
    'followingClose',
    'closing at 2.9 m/s',
    {gapS: 1.9, lead: {closingRateMps: 2.9}},
  ],
  [
    'followingClose',
    'while closing is unconfirmed',
    {gapS: 1.9, lead: {closingRateMps: 5, isClosingConfirmed: false}},
  ],
  ['closingFast', '3 s from collision', {lead: {closingRateMps: 20}}],
  ['safe', '3.2 s from collision', {lead: {distanceM: 64, closingRateMps: 20}}],
  [
    'distanceOnly',
    'in a queue without speed',
    {...NO_SPEED, lead: {distanceM: 2}},
  ],
  [
    'closingFast',
    '3 s from collision without speed',
    {...NO_SPEED, lead: {closingRateMps: 20}},
  ],
])('is %s %s', (state, _description, input) => {
  expect(selectState(input)).toBe(state);
});

describe('for the same lead', () => {
  it.each([
    ['safe', 1.99, 'followingClose'],
    ['followingClose', 2.09, 'followingClose'],
    ['followingClose', 2.11, 'safe'],
    ['closingFast', 1.29, 'closingFast'],
    ['closingFast', 1.31, 'followingClose'],
  ])('goes from %s at %d s to %s', (previousState, gapS, state) => {
    expect(selectState({previousState, gapS})).toBe(state);
  });

  it('stays red while the closing rate dips just below 3 m/s', () => {
    expect(
      selectState({
        previousState: 'closingFast',
        gapS: 1.8,
        lead: {closingRateMps: 2.7},
      }),
    ).toBe('closingFast');
  });
});
