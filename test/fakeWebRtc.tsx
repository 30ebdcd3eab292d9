import type { WebRtcServices } from '@/services/webrtc';

export const createFakeWebRtc = (): WebRtcServices => ({});
