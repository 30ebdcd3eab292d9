import type { TFunction } from 'i18next';
import { z } from 'zod';

/** A link is usually typed or pasted without its scheme. */
function normalizeUrl(text: string): string | undefined {
  if (text === '') return undefined;
  return /^[a-z]+:\/\//i.test(text) ? text : `https://${text}`;
}

export function createResultSchema(t: TFunction<'quizzes'>, isCorrection: boolean) {
  const urlSchema = z.url({
    protocol: /^https?$/,
    hostname: z.regexes.domain,
    error: t('settle.linkInvalid'),
  });
  return z.object({
    correctIndex: z.number().min(0, t('settle.resultRequired')),
    summary: z
      .string()
      .trim()
      .transform((text) => text || undefined),
    sourceName: z.string().trim().min(1, t('settle.sourceRequired')),
    sourceUrl: z.string().trim().transform(normalizeUrl).pipe(urlSchema.optional()),
    reason: z
      .string()
      .trim()
      .min(isCorrection ? 1 : 0, t('reasonRequired')),
  });
}

export type ResultValues = z.output<ReturnType<typeof createResultSchema>>;

export const EMPTY_RESULT_VALUES = {
  correctIndex: -1,
  summary: '',
  sourceName: '',
  sourceUrl: '',
  reason: '',
};
