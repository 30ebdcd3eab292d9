import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { reports } from '../../db/schema/cases.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { openCase } from '../cases/service.js';
import { contentHandlers } from '../review/content-handlers.js';
import type { reportInputSchema } from './schemas.js';

/** The report row itself hides the item from the reporter: see `buildItemFilter`. */
export async function createReport(
  context: AppContext,
  reporterId: string,
  input: z.infer<typeof reportInputSchema>,
): Promise<void> {
  const { targetType, targetId, category, note } = input;
  const handler = contentHandlers[targetType];
  const findContent = async () =>
    requireFound(
      await handler.findContent(context, targetId, reporterId),
      `${targetType} ${targetId}`,
    );
  if ((await findContent()).authorId === reporterId)
    throw new AppError(403, 'own_item', `User ${reporterId} is the author of ${targetId}`);

  await handler.onReported?.(context, { targetId, reporterId });
  const { authorId, text, mediaIds } = await findContent();
  await runTransaction(context, async (context) => {
    const caseId = await openCase(context, {
      source: 'report',
      targetType,
      targetId,
      authorId,
      snapshot: { text, mediaIds },
    });
    await context.db
      .insert(reports)
      .values({ caseId, reporterId, targetId, category, note })
      .onConflictDoNothing();
  });
}
