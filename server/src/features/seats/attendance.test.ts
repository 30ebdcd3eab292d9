import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureConnectedSeconds } from './attendance.js';

const toTime = (second: number) => new Date(second * 1000);
const secondArbitrary = fc.integer({ min: 0, max: 120 });

describe('measureConnectedSeconds', () => {
  it('counts each second of the window that any interval covers, once', () => {
    const rangesArbitrary = fc.array(fc.tuple(secondArbitrary, secondArbitrary));
    const property = fc.property(rangesArbitrary, (ranges) => {
      const intervals = ranges.map(([start, length]) => ({
        connectedAt: toTime(start),
        disconnectedAt: toTime(start + length),
      }));
      const expectedSeconds = Array.from({ length: 80 }, (_, index) => index + 20).filter(
        (second) => ranges.some(([start, length]) => second >= start && second < start + length),
      ).length;

      expect(measureConnectedSeconds(intervals, toTime(20), toTime(100))).toBe(expectedSeconds);
    });
    fc.assert(property, { seed: 1 });
  });

  it('counts an open interval until the end of the window', () => {
    const intervals = [{ connectedAt: toTime(30), disconnectedAt: null }];

    expect(measureConnectedSeconds(intervals, toTime(0), toTime(100))).toBe(70);
  });
});
