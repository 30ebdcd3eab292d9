import type { WebRtcServices } from '../webrtc';

export const deviceWebRtc: WebRtcServices = {};
