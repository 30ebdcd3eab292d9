import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';
import type { CameraFacing, DeviceKind, DeviceProblem, MediaTrack } from '@/services/webrtc';

export type LocalDevice = ReturnType<typeof useDevice>;

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getIsInBackground = () => AppState.currentState === 'background';

function useDevice(kind: DeviceKind, isNeeded: boolean) {
  const { webRtc } = useServices();
  const [result, setResult] = useState<MediaTrack | DeviceProblem>();
  const [attemptCount, setAttemptCount] = useState(0);
  const [isOn, setIsOn] = useState(true);

  useEffect(() => {
    if (!isNeeded) return;
    let isCurrent = true;
    const opening = webRtc.openDevice(kind);
    void opening.then((value) => isCurrent && setResult(value));
    return () => {
      isCurrent = false;
      setResult(undefined);
      void opening.then((value) => typeof value === 'object' && webRtc.closeDevice(value));
    };
  }, [webRtc, kind, isNeeded, attemptCount]);

  const track = typeof result === 'object' ? result : undefined;
  const problem = typeof result === 'string' ? result : undefined;
  const retry = () => setAttemptCount((count) => count + 1);
  const fixProblem = () =>
    problem === 'denied' ? void webRtc.openSettings().then(retry) : retry();
  return {
    kind,
    track,
    problem,
    isOn: isOn && problem === undefined,
    /** Opens the settings after a denial, and otherwise tries the device again. */
    fixProblem,
    toggle: () => (problem ? fixProblem() : setIsOn(!isOn)),
  };
}

/** Holds the microphone and the camera open while `isNeeded`, which prompts for them. */
export function useLocalMedia(isNeeded: boolean) {
  const { t } = useTranslation('rooms');
  const { webRtc } = useServices();
  const microphone = useDevice('microphone', isNeeded);
  const camera = useDevice('camera', isNeeded);
  const isInBackground = useSyncExternalStore(subscribeToAppState, getIsInBackground);
  const [flippedTrack, setFlippedTrack] = useState<MediaTrack>();
  const isFlipped = flippedTrack !== undefined && flippedTrack === camera.track;

  function flipCamera() {
    const { track } = camera;
    if (!track) return;
    const facing: CameraFacing = isFlipped ? 'user' : 'environment';
    webRtc.setCameraFacing(track, facing).then(
      () => setFlippedTrack(isFlipped ? undefined : track),
      () => showToast({ message: t('flipFailed'), tone: 'warning' }),
    );
  }

  return {
    microphone,
    // A phone stops the camera in the background, and the others should see why.
    camera: { ...camera, isOn: camera.isOn && !isInBackground },
    isMirrored: !isFlipped,
    flipCamera,
  };
}
