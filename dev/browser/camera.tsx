import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps, CameraServices } from '@/services/camera';
import type { LocalFile } from '@/services/types';

const MIME_TYPE = 'video/webm';

const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** A missing or busy device is not a denial: the preview reports it. */
function isDenied(constraints: MediaStreamConstraints): Promise<boolean> {
  return navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => {
      stopTracks(stream);
      return false;
    },
    (error: Error) => error.name === 'NotAllowedError',
  );
}

function recordFile(recorder: MediaRecorder, maxSeconds: number): Promise<LocalFile | undefined> {
  const timer = setTimeout(() => recorder.stop(), maxSeconds * 1000);
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve(data.size > 0 ? { uri: URL.createObjectURL(data), mimeType: MIME_TYPE } : undefined);
    };
    recorder.start();
  });
}

/** expo-camera cannot record in a browser, so the preview uses `MediaRecorder`. */
function BrowserCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const request = navigator.mediaDevices.getUserMedia({ audio: true, video: { facingMode } });
    request.then(
      (stream) => {
        recorder.current = new MediaRecorder(stream, { mimeType: MIME_TYPE });
        if (video.current) video.current.srcObject = stream;
      },
      () => handleError(),
    );
    return () => void request.then(stopTracks, () => undefined);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    recordVideo: async (maxSeconds) =>
      recorder.current ? recordFile(recorder.current, maxSeconds) : undefined,
    stopRecording: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const browserCamera: CameraServices = {
  async requestPermissions() {
    if (await isDenied({ video: true })) return 'camera_denied';
    return (await isDenied({ audio: true })) ? 'microphone_denied' : 'granted';
  },
  async hasPermissions() {
    const camera = await navigator.permissions.query({ name: 'camera' });
    const microphone = await navigator.permissions.query({ name: 'microphone' });
    return camera.state === 'granted' && microphone.state === 'granted';
  },
  Preview: BrowserCameraPreview,
};
