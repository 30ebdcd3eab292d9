import { DateTime } from 'luxon';

export const PERIOD_KINDS = ['week', 'season', 'all_time'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period {
  kind: PeriodKind;
  /** `week:2027-01-11`, `season:2027-01-01` or `all_time`. Keys of one kind sort by time. */
  key: string;
  startAt: Date | null;
  /** Exclusive. */
  endAt: Date | null;
}

const CALENDAR_UNITS = { week: 'week', season: 'quarter' } as const;

/** The period that contains `time`. A week starts on Monday and a season is a quarter, in UTC. */
export function getPeriod(kind: PeriodKind, time: Date): Period {
  if (kind === 'all_time') return { kind, key: kind, startAt: null, endAt: null };
  const unit = CALENDAR_UNITS[kind];
  const start = DateTime.fromJSDate(time, { zone: 'utc' }).startOf(unit);
  return {
    kind,
    key: `${kind}:${start.toISODate()}`,
    startAt: start.toJSDate(),
    endAt: start.plus({ [unit]: 1 }).toJSDate(),
  };
}
