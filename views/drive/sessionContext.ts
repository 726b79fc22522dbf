import {createContext, useContext} from 'react';
import type {DriveSession} from './session/driveSession';
import type {DriveSnapshot} from './session/snapshot';
import {useSelection} from './useSelection';

export const SessionContext = createContext<DriveSession | null>(null);

export function useSession(): DriveSession {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}

export function useDriveSelector<Value>(
  select: (snapshot: DriveSnapshot) => Value,
): Value {
  return useSelection(useSession(), select);
}
