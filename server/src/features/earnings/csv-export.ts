import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { getAccount } from '../users/account.js';
import { CSV_LABELS } from './csv-labels.js';
import { listEarningLines, type EarningLine } from './lines.js';
import type { EarningsQuery } from './schemas.js';

const BATCH_SIZE = 1000;

/** Gross, fee, commission, refunded and net. Each column can be summed, reversed lines included. */
function formatAmounts(line: EarningLine): string[] {
  const refundedCents = line.reversedAt ? line.netCents : 0;
  return [
    line.grossCents,
    line.feeCents,
    line.commissionCents,
    refundedCents,
    line.netCents - refundedCents,
  ].map((cents) => (cents / 100).toFixed(2));
}

export async function writeEarningsCsv(
  context: AppContext,
  starId: string,
  query: EarningsQuery,
  response: Response,
): Promise<void> {
  const { language, currency } = await getAccount(context, starId);
  const labels = CSV_LABELS[language];

  async function* generateRecords() {
    yield labels.header;
    let cursor: string | undefined;
    do {
      const page = await listEarningLines(context, starId, { ...query, cursor, limit: BATCH_SIZE });
      yield* page.items.map((line) => [
        DateTime.fromJSDate(line.createdAt, { zone: query.timeZone }).toFormat('yyyy-MM-dd HH:mm'),
        labels.sources[line.source],
        line.title,
        ...formatAmounts(line),
        currency,
      ]);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  // Excel needs the byte order mark to read UTF-8, and splits on semicolons in some locales.
  const serializer = stringify({ bom: true, escape_formulas: true, quoted_string: true });
  await pipeline(generateRecords, serializer, response.attachment('earnings.csv'));
}
