import type { WebRtcServices } from '@/services/webrtc';

export const browserWebRtc: WebRtcServices = {};
