import {useEffect, useState} from 'react';
import {useServices} from '../services/context';
import type {DeviceStatus} from '../services/device';

/** Returns the battery and thermal status, or null until it is known. */
export function useDeviceStatus(): DeviceStatus | null {
  const {device} = useServices();
  const [status, setStatus] = useState<DeviceStatus | null>(null);
  useEffect(() => device.subscribeToStatus(setStatus), [device]);
  return status;
}
