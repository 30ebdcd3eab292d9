import type { Server } from 'node:http';
import type { Browser, Page } from '@playwright/test';
import { PeerServer } from 'peer';
import type { Peer as PeerClass, PeerOptions } from 'peerjs';
import { CAMERA_CONSTRAINTS } from '../../src/services/webrtc';
import { CONTEXT_OPTIONS } from '../support/environment';

declare const Peer: typeof PeerClass;

const MEDIA_CONSTRAINTS = { audio: true, video: CAMERA_CONSTRAINTS };

export async function startPeerServer() {
  const server = await new Promise<Server>((resolve) =>
    PeerServer({ host: '127.0.0.1', port: 0 }, resolve),
  );
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('PeerServer has no TCP address');
  return { port: address.port, stop: () => void server.close() };
}

async function openPeerPage(browser: Browser, port: number): Promise<Page> {
  const page = await browser.newPage(CONTEXT_OPTIONS);
  await page.goto(`http://127.0.0.1:${port}/`);
  await page.addScriptTag({ path: require.resolve('peerjs/dist/peerjs.min.js') });
  return page;
}

/**
 * From creating the caller's `Peer` to its first remote frame. Both cameras are open and the callee
 * is registered beforehand.
 */
export async function measureColdPeerCall(browser: Browser, port: number): Promise<number> {
  const [callee, caller] = [await openPeerPage(browser, port), await openPeerPage(browser, port)];
  // Without `iceServers`, PeerJS would contact public STUN and TURN servers.
  const options: PeerOptions = { host: '127.0.0.1', port, config: { iceServers: [] } };
  const input = { options, constraints: MEDIA_CONSTRAINTS };

  const calleeId = await callee.evaluate(async ({ options, constraints }) => {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    const peer = new Peer(options).on('call', (call) => call.answer(stream));
    return new Promise<string>((resolve) => peer.on('open', resolve));
  }, input);

  const waitMs = await caller.evaluate(
    async ({ options, constraints, calleeId }) => {
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      const video = document.body.appendChild(document.createElement('video'));
      Object.assign(video, { autoplay: true, muted: true });
      const startTime = performance.now();
      const peer = new Peer(options);
      await new Promise((resolve) => peer.on('open', resolve));
      peer
        .call(calleeId, stream)
        .once('stream', (remoteStream) => (video.srcObject = remoteStream));
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      return performance.now() - startTime;
    },
    { ...input, calleeId },
  );
  await Promise.all([callee.close(), caller.close()]);
  return waitMs;
}
