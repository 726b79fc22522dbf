import type {IntlShape} from 'react-intl';
import type {Message} from './defineScopedMessages';
import {messages} from './messages';
import type {AppLocale} from './resolveLocale';

/** Shown in place of a value that is unknown. */
export const MISSING_VALUE = '—';

/** A formatted measurement. Each part is computed when it is read. */
export interface Quantity {
  /** "2.4" */
  readonly value: string;
  /** "s" */
  readonly unit: string;
  /** "2.4 s" */
  readonly text: string;
  /** "2.4 seconds", for screen readers. */
  readonly spokenText: string;
}

export interface QuantityFormatters {
  formatGap(gapS: number, fractionDigitCount?: number): Quantity;
  /** In metres or feet. */
  formatDistance(distanceM: number): Quantity;
  /** In kilometres or miles. */
  formatTripDistance(distanceM: number): Quantity;
  formatSpeed(speedMps: number): Quantity;
  /** Seconds under a minute, minutes under an hour, else hours and minutes. */
  formatDuration(durationS: number): Quantity[];
  /** As mm:ss. */
  formatMinutesAndSeconds(durationS: number): string;
  formatPercent(ratio: number): string;
  /** These two round an SI value to the displayed step, without formatting it. */
  roundDistance(distanceM: number): number;
  roundSpeed(speedMps: number): number;
}

interface Unit {
  intlName: string;
  symbol: Message;
  /** The unit's size in SI units. */
  size: number;
}

const SECOND: Unit = {
  intlName: 'second',
  symbol: messages.secondsUnit,
  size: 1,
};
const MINUTE: Unit = {
  intlName: 'minute',
  symbol: messages.minutesUnit,
  size: 60,
};
const HOUR: Unit = {intlName: 'hour', symbol: messages.hoursUnit, size: 3600};

const UNITS = {
  metric: {
    distance: {intlName: 'meter', symbol: messages.metersUnit, size: 1},
    trip: {intlName: 'kilometer', symbol: messages.kilometersUnit, size: 1000},
    speed: {
      intlName: 'kilometer-per-hour',
      symbol: messages.kilometersPerHourUnit,
      size: 1000 / 3600,
    },
  },
  imperial: {
    distance: {intlName: 'foot', symbol: messages.feetUnit, size: 0.3048},
    trip: {intlName: 'mile', symbol: messages.milesUnit, size: 1609.344},
    speed: {
      intlName: 'mile-per-hour',
      symbol: messages.milesPerHourUnit,
      size: 1609.344 / 3600,
    },
  },
};

/** Joins a quantity of several parts, such as hours and minutes. */
export function joinQuantities<Form extends 'text' | 'spokenText'>(
  parts: Pick<Quantity, Form>[],
  form: Form,
): string {
  return parts.map(part => part[form]).join(' ');
}

function roundToUnit(siValue: number, unit: Unit): number {
  return Math.round(siValue / unit.size) * unit.size;
}

function formatQuantity(
  intl: IntlShape,
  siValue: number,
  unit: Unit,
  fractionDigitCount = 0,
): Quantity {
  const amount = siValue / unit.size;
  const digits = {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  };
  return {
    get value() {
      return intl.formatNumber(amount, digits);
    },
    get unit() {
      return intl.formatMessage(unit.symbol);
    },
    get text() {
      return intl.formatMessage(messages.quantity, {
        value: this.value,
        unit: this.unit,
      });
    },
    get spokenText() {
      return intl.formatNumber(amount, {
        ...digits,
        style: 'unit',
        unit: unit.intlName,
        unitDisplay: 'long',
      });
    },
  };
}

function formatDuration(intl: IntlShape, durationS: number): Quantity[] {
  if (Math.round(durationS) < MINUTE.size) {
    return [formatQuantity(intl, durationS, SECOND)];
  }
  const roundedS = roundToUnit(durationS, MINUTE);
  const remainderS = roundedS % HOUR.size;
  const hours = formatQuantity(intl, roundedS - remainderS, HOUR);
  const minutes = formatQuantity(intl, remainderS, MINUTE);
  if (roundedS < HOUR.size) {
    return [minutes];
  }
  return remainderS === 0 ? [hours] : [hours, minutes];
}

function formatMinutesAndSeconds(durationS: number): string {
  const roundedS = Math.round(durationS);
  return [Math.floor(roundedS / MINUTE.size), roundedS % MINUTE.size]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function createQuantityFormatters(
  intl: IntlShape,
  unitSystem: AppLocale['unitSystem'],
): QuantityFormatters {
  const units = UNITS[unitSystem];
  return {
    formatGap: (gapS, fractionDigitCount = 1) =>
      formatQuantity(intl, gapS, SECOND, fractionDigitCount),
    formatDistance: distanceM =>
      formatQuantity(intl, distanceM, units.distance),
    formatTripDistance: distanceM =>
      formatQuantity(intl, distanceM, units.trip, 1),
    formatSpeed: speedMps => formatQuantity(intl, speedMps, units.speed),
    formatDuration: durationS => formatDuration(intl, durationS),
    formatMinutesAndSeconds,
    roundDistance: distanceM => roundToUnit(distanceM, units.distance),
    roundSpeed: speedMps => roundToUnit(speedMps, units.speed),
    formatPercent: ratio => intl.formatNumber(ratio, {style: 'percent'}),
  };
}
