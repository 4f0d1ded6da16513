import { useEffect, useState } from 'react';
import { useAdapters } from '../../services/AdaptersContext';
import type { CameraPermission } from '../../services/Camera';
import { useIsForeground } from './useIsForeground';

/** Requests the permission once, and returns null until the user has answered. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useAdapters();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    camera
      .requestPermission()
      .then(setPermission, () => setPermission('unavailable'));
  }, [camera]);

  // The user may have granted the permission in the system settings.
  useEffect(() => {
    if (isForeground && permission === 'denied') {
      camera.getPermission().then(setPermission);
    }
  }, [camera, isForeground, permission]);

  return permission;
}
