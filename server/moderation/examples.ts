import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export interface Example {
  text: string;
  isAbusive: boolean;
}

const rowsSchema = z.array(
  z.object({
    text: z.string(),
    label: z
      .string()
      .trim()
      .pipe(z.enum(['0', '1'])),
  }),
);

/** Reads a CSV file with the columns `text` and `label`, where label 1 is abusive. */
export function readExamples(filePath: string | URL): Example[] {
  const records: unknown = parse(readFileSync(filePath), {
    bom: true,
    columns: (names: string[]) => names.map((name) => name.trim().toLowerCase()),
    record_delimiter: ['\r\n', '\n'],
    skip_empty_lines: true,
  });
  const { data: rows, error } = rowsSchema.safeParse(records);
  if (!rows) {
    const rowNumber = Number(error.issues[0]?.path[0]) + 1;
    throw new Error(
      `Row ${rowNumber} of ${filePath.toString()} needs a text and a label of 0 or 1`,
    );
  }
  return rows.map(({ text, label }) => ({ text, isAbusive: label === '1' }));
}
