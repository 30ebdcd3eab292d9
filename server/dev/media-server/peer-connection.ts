import { RTCPeerConnection, useOPUS, useVP8 } from 'werift';

/**
 * `iceLite` keeps werift from contacting its default public STUN server. Its host candidates
 * include the LAN address, which a phone needs.
 */
export function createLitePeerConnection(): RTCPeerConnection {
  return new RTCPeerConnection({
    iceLite: true,
    iceServers: [],
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    bundlePolicy: 'max-bundle',
    codecs: { audio: [useOPUS({ payloadType: 111 })], video: [useVP8({ payloadType: 96 })] },
  });
}

export function getLocalSdp(connection: RTCPeerConnection): string {
  if (!connection.localDescription) throw new Error('localDescription is not set');
  return connection.localDescription.sdp;
}
