import type {RootState} from '../rootReducer';
import {createEnumValidator, createObjectValidator} from './validation';
import type {Validator} from './validation';

export const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'gapline:';
export const SHARD_KEY_PREFIX = `${KEY_PREFIX}drives:`;

export const STORED_SLICE_NAMES = [
  'settings',
  'entitlement',
  'drives',
  'vehicles',
  'checkpoint',
] as const;

export type StoredState = Pick<RootState, (typeof STORED_SLICE_NAMES)[number]>;

interface Envelope<Data> {
  version: number;
  data: Data;
}

export class CorruptValueError extends Error {
  readonly key: string;

  constructor(key: string, cause: unknown) {
    super(`Invalid value under ${key}: ${cause}`);
    this.key = key;
  }
}

export function getSliceKey(
  sliceName: Exclude<keyof StoredState, 'drives'>,
): string {
  return KEY_PREFIX + sliceName;
}

/** Returns the data of each key, in write order. Null data means that the key is absent. */
export function splitState(state: StoredState): Map<string, object | null> {
  return new Map<string, object | null>([
    [getSliceKey('settings'), state.settings],
    [getSliceKey('entitlement'), state.entitlement],
    ...Object.entries(state.drives).map(
      ([shardId, drives]) => [SHARD_KEY_PREFIX + shardId, drives] as const,
    ),
    [getSliceKey('vehicles'), state.vehicles],
    // Last, so that a checkpoint is removed only after its drive is in a shard.
    [getSliceKey('checkpoint'), state.checkpoint],
  ]);
}

/** JSON would store NaN and Infinity as null, and the next launch would find the value corrupt. */
function rejectNonFiniteNumber(name: string, value: unknown): unknown {
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new TypeError(
      `Expected a finite number for ${name}, received ${value}`,
    );
  }
  return value;
}

export function encodeValue(data: object): string {
  return JSON.stringify({version: FORMAT_VERSION, data}, rejectNonFiniteNumber);
}

export function decodeValue<Data>(
  key: string,
  value: string,
  validateData: Validator,
): Data {
  const validateEnvelope = createObjectValidator<Envelope<Data>>({
    version: createEnumValidator([FORMAT_VERSION]),
    data: validateData,
  });
  try {
    const envelope: Envelope<Data> = JSON.parse(value);
    validateEnvelope(envelope, 'value');
    return envelope.data;
  } catch (error) {
    throw new CorruptValueError(key, error);
  }
}
