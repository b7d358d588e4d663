import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, and calls `onCode` for every frame that shows a barcode. */
  Viewfinder: ComponentType<{ onCode: (code: string) => void }>;
}
