import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission | undefined {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  useEffect(() => {
    camera.requestPermissions().then(setPermission, () => setPermission('camera_denied'));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void camera.hasPermissions().then((isGranted) => isGranted && setPermission('granted'));
    });
    return () => subscription.remove();
  }, [camera]);
  return permission;
}
