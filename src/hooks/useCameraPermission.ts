import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { logUnexpectedError } from '@/src/api/errors';

import { useServices } from './useServices';

/** Asks for the permission on mount and reads it again on return from the system settings. Null while unanswered. */
export function useCameraPermission(): boolean | null {
  const services = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(({ granted }) => setIsGranted(granted), logUnexpectedError);
    return services.subscribeToForeground(() => {
      Camera.getCameraPermissionsAsync().then(({ granted }) => setIsGranted(granted), logUnexpectedError);
    });
  }, [services]);

  return isGranted;
}
