import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../services/context';

/** A thunk names only the state that it reads, so no slice imports the store. */
export type Thunk<Result = void, State = unknown> = ThunkAction<
  Result,
  State,
  Services,
  UnknownAction
>;

export type ThunkDispatcher<State> = ThunkDispatch<
  State,
  Services,
  UnknownAction
>;

export function toIsoString(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
