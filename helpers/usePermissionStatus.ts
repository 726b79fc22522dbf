import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../services/context';
import type {PermissionStatus} from '../services/permissions';

export interface PermissionState {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  refreshStatus(): Promise<void>;
}

/** Reads the permissions on mount and on every return to the foreground. */
export function usePermissionStatus(): PermissionState {
  const {device, permissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const refreshStatus = useCallback(
    async () => setStatus(await permissions.getStatus()),
    [permissions],
  );
  useEffect(() => {
    refreshStatus();
    return device.subscribeToForeground(isForeground => {
      if (isForeground) {
        refreshStatus();
      }
    });
  }, [device, refreshStatus]);
  return {status, refreshStatus};
}
