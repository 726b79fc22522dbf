import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useServices} from '../../services/context';
import type {CameraIntrinsics} from '../../vision/types';

/** Returns null until the first frame, then the same object while its values are unchanged. */
export function useIntrinsics(): CameraIntrinsics | null {
  const {camera} = useServices();
  const [intrinsics, setIntrinsics] = useState<CameraIntrinsics | null>(null);
  useEffect(
    () =>
      camera.subscribeToObservations(observation => {
        if (!shallowEqual(intrinsics, observation.camera)) {
          setIntrinsics(observation.camera);
        }
      }),
    [camera, intrinsics],
  );
  return intrinsics;
}
