import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { getArtworkPath } from './actions';

const MIN_FRAME_COUNT = 5;
const MIN_AUDIO_PEAK = 0.005;

export const getRemoteVideo = (page: Page) => page.getByTestId('remote-video').first();

/** Resolves with the time of the last of `frameCount` further decoded frames of remote video. */
export function waitForRemoteFrames(page: Page, frameCount = MIN_FRAME_COUNT): Promise<number> {
  return page.evaluate(async (count) => {
    const deadline = Date.now() + 30_000;
    let remainingCount = count;
    while (remainingCount > 0) {
      if (Date.now() > deadline)
        throw new Error(`${remainingCount} of ${count} frames did not arrive`);
      // The element is replaced when the other side rejoins, so each wait on it is bounded.
      const video = document.querySelector<HTMLVideoElement>('[data-testid="remote-video"]');
      const hasFrame = await new Promise((resolve) => {
        video?.requestVideoFrameCallback(() => resolve(true));
        setTimeout(() => resolve(false), video ? 250 : 10);
      });
      if (hasFrame) remainingCount -= 1;
    }
    return Date.now();
  }, frameCount);
}

/** The loudest sample in 1.5 seconds of received audio. Chromium's fake microphone beeps every second. */
export function measureAudioPeak(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192 });
    for (const { srcObject } of Array.from(document.querySelectorAll('audio'))) {
      if (srcObject instanceof MediaStream)
        context.createMediaStreamSource(srcObject).connect(analyser);
    }
    const samples = new Float32Array(analyser.fftSize);
    let peak = 0;
    for (let index = 0; index < 15; index += 1) {
      await new Promise((resolve) => setTimeout(resolve, 100));
      analyser.getFloatTimeDomainData(samples);
      peak = Math.max(peak, ...samples);
    }
    await context.close();
    return peak;
  });
}

/** The page decodes another participant's video and audio. */
export async function expectLiveMedia(page: Page): Promise<void> {
  await expect(getRemoteVideo(page)).toBeVisible();
  await waitForRemoteFrames(page);
  await expect.poll(() => measureAudioPeak(page)).toBeGreaterThan(MIN_AUDIO_PEAK);
}

/** From the next navigation on, the page's camera shows a portrait of `server/dev/art`. */
export async function showPortraitOnCamera(page: Page, portrait: string): Promise<void> {
  const imageUrl = `data:image/webp;base64,${await readFile(getArtworkPath(portrait), 'base64')}`;
  await page.addInitScript((url) => {
    const openDevices = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (!constraints?.video) return openDevices(constraints);
      const image = Object.assign(new Image(), { src: url });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 800 });
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0, 640, 800), 100);
      const stream = canvas.captureStream();
      // Keeps the resolution when the encoder is short of bandwidth or CPU.
      for (const track of stream.getTracks()) track.contentHint = 'detail';
      return stream;
    };
  }, imageUrl);
}

/** `offline`: the device knows that it has no network. `silent`: media packets just vanish. */
export type Outage = 'offline' | 'silent';

/** Chromium emulates a network only for connections opened after this call. */
export async function createNetworkSwitch(page: Page) {
  const session = await page.context().newCDPSession(page);
  const setOutage = (outage?: Outage) =>
    session.send('Network.emulateNetworkConditions', {
      offline: outage === 'offline',
      packetLoss: outage ? 100 : 0,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  await session.send('Network.enable');
  await setOutage();
  return { setOutage, detach: () => session.detach() };
}
