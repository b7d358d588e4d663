import { useEffect, useState } from 'react';

import { useServices } from '../../services';
import type { CameraPermission } from '../../services/scanner';

/** `canScan` is false once the user has refused the camera, and the scan button is then hidden. */
export function useCameraAccess(): { canScan: boolean; requestAccess: () => Promise<boolean> } {
  const { scanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    void scanner.getPermission().then(setPermission);
  }, [scanner]);

  async function requestAccess() {
    const result = await scanner.requestPermission();
    setPermission(result);
    return result === 'granted';
  }

  return { canScan: permission !== null && permission !== 'denied', requestAccess };
}
