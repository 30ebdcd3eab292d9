import { LinkMonitor, rateConnection, type LinkSample } from '../client/LinkMonitor';

const STALL_TIMEOUT_MS = 1000;

function createMonitor(...samples: Partial<LinkSample>[]): LinkMonitor {
  const monitor = new LinkMonitor(STALL_TIMEOUT_MS);
  for (const sample of samples) {
    monitor.addSample({
      activityCount: 1,
      roundTripMs: 20,
      sentLossRate: 0,
      packetsLost: 0,
      packetsReceived: 0,
      audioEnergy: 0,
      ...sample,
    });
  }
  return monitor;
}

describe('LinkMonitor', () => {
  it('reports a stall once the counters have stopped for the timeout', () => {
    expect(createMonitor({}, {}).isStalled).toBe(false);
    expect(createMonitor({}, {}, {}).isStalled).toBe(true);
  });

  it('gives a new connection longer than an established one', () => {
    const idle = { activityCount: 0 };
    expect(createMonitor(idle, idle, idle, idle).isStalled).toBe(false);
  });

  it('ignores loss among too few packets', () => {
    expect(createMonitor({}, { packetsLost: 5, packetsReceived: 5 }).receivedLossRate).toBe(0);
  });

  it.each([
    [{}, 'good'],
    [{ roundTripMs: 400 }, 'fair'],
    [{ sentLossRate: 0.2 }, 'poor'],
    [{ packetsLost: 20, packetsReceived: 80 }, 'poor'],
  ])('rates %j as %s', (sample, expected) => {
    expect(rateConnection([createMonitor({}, sample)])).toBe(expected);
  });
});
