import { networkInterfaces } from 'node:os';
import { RTCPeerConnection, useOPUS, useVP8 } from 'werift';

/** The LAN address, which a phone needs, or loopback on a computer without a network. */
function findHostAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

/**
 * `iceLite` keeps werift from contacting its default public STUN server. It offers one candidate,
 * because werift keeps the first nominated pair even if its replies leave from another address.
 */
export function createLitePeerConnection(): RTCPeerConnection {
  const address = findHostAddress();
  return new RTCPeerConnection({
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [address],
    iceInterfaceAddresses: { udp4: address },
    bundlePolicy: 'max-bundle',
    codecs: { audio: [useOPUS({ payloadType: 111 })], video: [useVP8({ payloadType: 96 })] },
  });
}

export function getLocalSdp(connection: RTCPeerConnection): string {
  if (!connection.localDescription) throw new Error('localDescription is not set');
  return connection.localDescription.sdp;
}
