import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../lib/time.js';
import { detectCoordination, type ReportEvidence } from './coordination.js';

/** Reports an hour apart, from year-old accounts. */
function createReports(
  reportCount: number,
  overrides: Partial<ReportEvidence> = {},
): ReportEvidence[] {
  return Array.from({ length: reportCount }, (_, index) => ({
    createdAt: new Date(365 * DAY_MS + index * HOUR_MS),
    reporterCreatedAt: new Date(0),
    rivalGroupIds: [],
    ...overrides,
  }));
}

describe('detectCoordination', () => {
  it('finds nothing in independent reports', () => {
    expect(detectCoordination(createReports(5))).toEqual([]);
  });

  it.each([
    { signal: 'new_accounts', overrides: { reporterCreatedAt: new Date(364 * DAY_MS) } },
    { signal: 'rival_group', overrides: { rivalGroupIds: ['rivals'] } },
    { signal: 'one_minute', overrides: { createdAt: new Date(365 * DAY_MS) } },
  ])('raises $signal for three reports, but not for two', ({ signal, overrides }) => {
    expect(detectCoordination(createReports(3, overrides))).toEqual([signal]);
    expect(detectCoordination(createReports(2, overrides))).toEqual([]);
  });

  it('ignores a pattern in a minority of the reports', () => {
    expect(
      detectCoordination([...createReports(3, { rivalGroupIds: ['rivals'] }), ...createReports(4)]),
    ).toEqual([]);
  });
});
