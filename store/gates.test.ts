import {createPremiumEntitlement, createVehicle} from '../dev/seeds';
import {FREE_ENTITLEMENT} from './entitlement';
import {
  selectCanAddVehicle,
  selectCanChooseAlertSound,
  selectCanViewMonthlyTrend,
  selectHasPremiumEnded,
  selectIsVehicleReadOnly,
  selectTrendWeekLimit,
  selectUnlockedDriveLimit,
} from './gates';

const free = {
  entitlement: FREE_ENTITLEMENT,
  checkpoint: null,
  vehicles: [createVehicle({id: 'active'})],
};
const premium = {...free, entitlement: createPremiumEntitlement()};
const vehicles = [
  ...free.vehicles,
  createVehicle({id: 'extra', isActive: false}),
];

it.each([
  [selectCanAddVehicle, false, true],
  [selectCanChooseAlertSound, false, true],
  [selectCanViewMonthlyTrend, false, true],
  [selectUnlockedDriveLimit, 10, Infinity],
  [selectTrendWeekLimit, 6, Infinity],
])(
  '%p is %p on the free tier and %p with Premium',
  (selectGate, ...expected) => {
    expect([selectGate(free), selectGate(premium)]).toEqual(expected);
  },
);

it('allows a first vehicle on the free tier', () => {
  expect(selectCanAddVehicle({...free, vehicles: []})).toBe(true);
});

it('makes an extra vehicle read-only without Premium', () => {
  expect(selectIsVehicleReadOnly({...free, vehicles}, 'extra')).toBe(true);
});

it('keeps the active vehicle usable without Premium', () => {
  expect(selectIsVehicleReadOnly({...free, vehicles}, 'active')).toBe(false);
});

it('keeps an extra vehicle usable with Premium', () => {
  expect(selectIsVehicleReadOnly({...premium, vehicles}, 'extra')).toBe(false);
});

it('does not report an end of Premium to someone who never had it', () => {
  expect(selectHasPremiumEnded(free)).toBe(false);
});
