import { isDeepStrictEqual } from 'node:util';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { lockId } from '../../../db/locks.js';
import { quizEvents, quizzes } from '../../../db/schema/quizzes.js';
import { users } from '../../../db/schema/users.js';
import { runTransaction } from '../../../db/transaction.js';
import { AppError, requireFound } from '../../../http/errors.js';
import { enqueueJob } from '../../../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../../../lib/time.js';
import { recordAuditEntry } from '../../audit/service.js';
import { attachMedia } from '../../media/attachments.js';
import { notifyUsers } from '../../notifications/service.js';
import { announceQuizJob, lockQuizJob } from '../jobs.js';
import { quizNotifications } from '../notification-kinds.js';
import { assertQuizStatus, findQuizRow, getQuizRow, runQuizTransaction } from '../rows.js';
import { getQuizStatus, type QuizRow } from '../rules.js';
import type { QuizInput } from './schemas.js';

type Wording = Pick<QuizRow, 'question' | 'options' | 'resolutionCriteria' | 'featuredStarId'>;

function getWording({ question, options, resolutionCriteria, featuredStarId }: Wording): Wording {
  return { question, options, resolutionCriteria, featuredStarId };
}

export async function hasAnswers({ db }: AppContext, quizId: string): Promise<boolean> {
  const { rows } = await db.execute(sql`
    (select from quiz_answers where quiz_id = ${quizId} order by choice limit 1)
    union all select from quiz_star_answers where quiz_id = ${quizId}`);
  return rows.length > 0;
}

async function assertUnanswered(context: AppContext, quizId: string): Promise<void> {
  if (await hasAnswers(context, quizId)) {
    throw new AppError(409, 'quiz_wording_frozen', `Quiz ${quizId} already has an answer`);
  }
}

/** Validates an edit and returns the revision to store. */
async function getNextRevision(context: AppContext, previous: QuizRow, input: QuizInput) {
  assertQuizStatus(
    previous,
    input.isDraft ? ['draft', 'scheduled'] : ['draft', 'scheduled', 'open'],
  );
  if (isDeepStrictEqual(getWording(previous), getWording(input))) return previous.revision;
  await assertUnanswered(context, previous.id);
  return previous.revision + 1;
}

function resolveSchedule(input: QuizInput, previous: QuizRow | undefined) {
  const now = new Date();
  const earliestOpensAt = new Date(
    Math.max(now.getTime(), new Date(input.opensAt ?? now).getTime()),
  );
  const isOpen = previous !== undefined && getQuizStatus(previous) === 'open';
  const closesAt = new Date(input.closesAt);
  if (!input.isDraft && closesAt <= (isOpen ? now : earliestOpensAt)) {
    throw new AppError(
      400,
      'quiz_schedule_invalid',
      `closesAt ${input.closesAt} must be in the future and after opensAt`,
    );
  }
  return { opensAt: isOpen ? previous.opensAt : earliestOpensAt, closesAt };
}

async function assertStar({ db }: AppContext, userId: string): Promise<void> {
  if ((await db.$count(users, and(eq(users.id, userId), eq(users.role, 'star')))) === 0) {
    throw new AppError(400, 'invalid_request', `featuredStarId ${userId} is not a verified star`);
  }
}

async function publishQuiz(context: AppContext, quiz: QuizRow, previous: QuizRow | undefined) {
  const payload = { quizId: quiz.id };
  await enqueueJob(context, announceQuizJob, payload, { key: quiz.id, runAt: quiz.opensAt });
  await enqueueJob(context, lockQuizJob, payload, { key: quiz.id, runAt: quiz.closesAt });

  const isRescheduled = previous?.closesAt.getTime() !== quiz.closesAt.getTime();
  if (previous && getQuizStatus(previous) === 'open' && isRescheduled) {
    await context.db
      .insert(quizEvents)
      .values({ ...payload, kind: 'rescheduled', closesAt: quiz.closesAt });
  }
  const notifiedStarId = previous?.state === 'published' ? previous.featuredStarId : null;
  if (quiz.featuredStarId && quiz.featuredStarId !== notifiedStarId) {
    await notifyUsers(context, [quiz.featuredStarId], {
      kind: quizNotifications.featured,
      params: { question: quiz.question },
      path: '/studio/quizzes',
    });
  }
}

/** Creates or edits the quiz. The app chooses `id`, so a retried request creates one quiz. */
export function saveQuiz(
  context: AppContext,
  staffId: string,
  id: string,
  input: QuizInput,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockId(context, id.toLowerCase());
    const previous = await findQuizRow(context, id);
    const { field, coverMediaId, featuredStarId, isDraft } = input;
    const values = {
      revision: previous ? await getNextRevision(context, previous, input) : 1,
      ...getWording(input),
      ...resolveSchedule(input, previous),
      field,
      coverMediaId,
      state: isDraft ? ('draft' as const) : ('published' as const),
    };
    if (featuredStarId && featuredStarId !== previous?.featuredStarId) {
      await assertStar(context, featuredStarId);
    }
    if (coverMediaId && coverMediaId !== previous?.coverMediaId) {
      const target = { targetType: 'quiz', targetId: id, purpose: 'cover' } as const;
      await attachMedia(context, { ...target, ownerId: staffId, mediaIds: [coverMediaId] });
    }

    const [quiz] = await context.db
      .insert(quizzes)
      .values({ id, ...values })
      .onConflictDoUpdate({ target: quizzes.id, set: values })
      .returning();
    if (!isDraft) await publishQuiz(context, requireFound(quiz, `Quiz ${id}`), previous);
    const action = isDraft ? 'quiz.save_draft' : 'quiz.publish';
    await recordAuditEntry(context, { actorId: staffId, action, targetId: id });
  });
}

/** The copy is a draft that shares the cover and closes a day from now. */
export function duplicateQuiz(
  context: AppContext,
  staffId: string,
  sourceId: string,
  id: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const source = await getQuizRow(context, sourceId);
    const now = new Date();
    const insertedRows = await context.db
      .insert(quizzes)
      .values({
        ...getWording(source),
        id,
        state: 'draft',
        field: source.field,
        coverMediaId: source.coverMediaId,
        opensAt: now,
        closesAt: addMilliseconds(now, DAY_MS),
      })
      .onConflictDoNothing()
      .returning({ id: quizzes.id });
    if (insertedRows.length === 0) return;
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'quiz.duplicate',
      targetId: id,
      details: { sourceId },
    });
  });
}

export function deleteQuiz(context: AppContext, staffId: string, quizId: string): Promise<void> {
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    assertQuizStatus(quiz, ['draft', 'scheduled']);
    await assertUnanswered(context, quizId);
    await context.db.delete(quizzes).where(eq(quizzes.id, quizId));
    await recordAuditEntry(context, { actorId: staffId, action: 'quiz.delete', targetId: quizId });
  });
}
