import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveCall } from '@/api/generated/api.schemas';
import { consentToCallPhoto, declineCallPhoto } from '@/api/generated/live-calls';
import { useAction } from '@/api/useAction';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { liveCallKeys } from './useLiveCall';

export type CallPhoto = ReturnType<typeof useCallPhoto>;

export function useCallPhoto({ slotId, photo }: LiveCall) {
  const { t } = useTranslation('liveCalls');
  const options = { invalidates: [liveCallKeys.state(slotId)] };
  const consent = useAction(() => consentToCallPhoto(slotId), options);
  const decline = useAction(() => declineCallPhoto(slotId), options);

  const previousStatus = useRef(photo.status);
  const announceStatus = useEffectEvent(() => {
    if (photo.status === 'taken') showToast({ message: t('photo.taken') });
    if (photo.status === 'failed') showToast({ message: t('photo.failed'), tone: 'warning' });
    if (photo.status === 'requested' && !photo.isOwnRequest) playHaptic('selection');
    if (photo.status === 'none' && photo.isOwnRequest)
      showToast({ message: t('photo.declined'), tone: 'warning' });
  });
  useEffect(() => {
    if (previousStatus.current !== photo.status) announceStatus();
    previousStatus.current = photo.status;
  }, [photo.status]);

  return { ...photo, consent: consent.run, decline: decline.run };
}
