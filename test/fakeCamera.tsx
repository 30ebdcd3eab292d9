import { useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps, CameraServices } from '@/services/camera';

export const RECORDED_FILE = { uri: 'file:///recording.mp4', mimeType: 'video/mp4' };

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  const finishRecording = useRef<() => void>(null);
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise((resolve) => {
        finishRecording.current = () => resolve(RECORDED_FILE);
      }),
    stopRecording: () => finishRecording.current?.(),
  }));
  return null;
}

/** Permission is granted unless a test replaces the mock. */
export const createFakeCamera = (): CameraServices => ({
  requestPermissions: jest.fn(() => Promise.resolve('granted' as const)),
  hasPermissions: jest.fn(() => Promise.resolve(true)),
  Preview: FakeCameraPreview,
});
