import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraServices } from '../camera';

function DeviceCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async recordVideo(maxSeconds) {
      const video = await view.current?.recordAsync({ maxDuration: maxSeconds });
      if (!video) return undefined;
      return { ...video, mimeType: video.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4' };
    },
    stopRecording: () => view.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={view}
      mode="video"
      // The server keeps no more than 1,280 pixels, so a larger video would only slow the upload.
      videoQuality="720p"
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraServices = {
  async requestPermissions() {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'camera_denied';
    const microphone = await Camera.requestMicrophonePermissionsAsync();
    return microphone.granted ? 'granted' : 'microphone_denied';
  },
  hasPermissions: async () =>
    (await Camera.getCameraPermissionsAsync()).granted &&
    (await Camera.getMicrophonePermissionsAsync()).granted,
  Preview: DeviceCameraPreview,
};
