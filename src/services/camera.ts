import type { ComponentType } from 'react';

/** `blocked` means that the system shows no further prompt; only its settings can grant access. */
export type CameraPermission = 'granted' | 'askable' | 'blocked';

export interface ViewfinderProps {
  codeKind: 'pairing' | 'product';
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
