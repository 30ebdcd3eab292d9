import { z } from 'zod';

const MAX_SDP_LENGTH = 100_000;

/** The media server learns a client's address from its connectivity checks, and probes no other. */
const removeCandidates = (sdp: string) =>
  sdp.replace(/^a=(candidate:|end-of-candidates).*(\r?\n|$)/gm, '');

const listMediaKinds = (sdp: string) => [...sdp.matchAll(/^m=(\w+)/gm)].map(([, kind]) => kind);

export const answerSdpSchema = z.string().max(MAX_SDP_LENGTH).overwrite(removeCandidates);

/** A further section would carry media or data that no mute and no still frame covers. */
export const offerSdpSchema = answerSdpSchema.refine(
  (sdp) => listMediaKinds(sdp).join() === 'audio,video',
  'sdp must have one audio section followed by one video section',
);
