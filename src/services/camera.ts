import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './types';

export type CameraFacing = 'front' | 'back';
export type CameraPermission = 'granted' | 'camera_denied' | 'microphone_denied';

export interface CameraHandle {
  /** Resolves after `stopRecording` or `maxSeconds`; with `undefined` if nothing was recorded. */
  recordVideo: (maxSeconds: number) => Promise<LocalFile | undefined>;
  stopRecording: () => void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady: () => void;
  onError: () => void;
}

export interface CameraServices {
  /** Prompts for camera and microphone where the system still allows a prompt. */
  requestPermissions: () => Promise<CameraPermission>;
  /** Never prompts. */
  hasPermissions: () => Promise<boolean>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
