export type WebRtcServices = Record<string, never>;
