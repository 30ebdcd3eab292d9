import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/client.js';
import { quizAnswers } from '../../db/schema/quizzes.js';
import type { AnswerInput } from './schemas.js';

/** Bounds the size of `previousAnswers`. */
export const MAX_ANSWER_CHANGE_COUNT = 100;
const MAX_BATCH_SIZE = 500;

interface Answer extends AnswerInput {
  userId: string;
  answeredAt: Date;
}

/** `undefined` when the answer was refused or changed nothing. */
type WriteResult = { hasReminders: boolean } | undefined;

interface QueuedAnswer {
  answer: Answer;
  resolve: (result: WriteResult) => void;
  reject: (error: unknown) => void;
}

/**
 * Checks the quiz and writes the answers in one statement. The advisory lock queues fairly against
 * `runQuizTransaction`, which a row lock alone would starve. `for share` then reads the version of
 * the quiz that such a transaction committed. The order prevents a deadlock between two nodes.
 */
const getWriteAnswersQuery = definePreparedQuery((db) =>
  db
    .insert(quizAnswers)
    .select(
      sql`select answer."userId", quiz.id, answer.choice, answer."answeredAt", '[]'
        from (
          select quizzes.* from quizzes, pg_advisory_xact_lock_shared(hashtextextended(id::text, 0))
          where id = ${sql.placeholder('quizId')} for share of quizzes
        ) quiz, json_to_recordset(${sql.placeholder('answersJson')})
          answer ("userId" uuid, choice smallint, revision int, "answeredAt" timestamptz)
        where quiz.state = 'published' and quiz.answer_distribution is null
          and quiz.opens_at <= answer."answeredAt" and answer."answeredAt" < quiz.closes_at
          and answer.revision = quiz.revision and answer.choice < cardinality(quiz.options)
          and answer."userId" is distinct from quiz.featured_star_id
        order by answer."userId"`,
    )
    .onConflictDoUpdate({
      target: [quizAnswers.userId, quizAnswers.quizId],
      set: {
        choice: sql`excluded.choice`,
        answeredAt: sql`greatest(excluded.answered_at, quiz_answers.answered_at)`,
        previousAnswers: sql`quiz_answers.previous_answers || jsonb_build_object(
          'choice', quiz_answers.choice, 'answeredAt', quiz_answers.answered_at)`,
      },
      setWhere: sql`quiz_answers.choice <> excluded.choice
        and jsonb_array_length(quiz_answers.previous_answers) < ${MAX_ANSWER_CHANGE_COUNT}`,
    })
    .returning({
      userId: quizAnswers.userId,
      hasReminders: sql<boolean>`coalesce((
        select reminders_enabled from quiz_preferences where user_id = quiz_answers.user_id), false)`,
    })
    .prepare('write_quiz_answers'),
);

/** By quiz id. A quiz has an entry while one of its statements is in flight. */
const queuesByDatabase = new WeakMap<Database, Map<string, QueuedAnswer[]>>();

/** Stops before a player's second answer, because one upsert cannot change a row twice. */
function takeBatch(queue: QueuedAnswer[]): QueuedAnswer[] {
  const userIds = new Set<string>();
  for (const { answer } of queue) {
    if (userIds.has(answer.userId) || userIds.size === MAX_BATCH_SIZE) break;
    userIds.add(answer.userId);
  }
  return queue.splice(0, userIds.size);
}

async function writeBatch(db: Database, quizId: string, batch: QueuedAnswer[]): Promise<void> {
  try {
    const answersJson = JSON.stringify(batch.map(({ answer }) => answer));
    const rows = await getWriteAnswersQuery(db).execute({ quizId, answersJson });
    const results = new Map(rows.map((row) => [row.userId, row]));
    batch.forEach(({ answer, resolve }) => resolve(results.get(answer.userId)));
  } catch (error) {
    batch.forEach(({ reject }) => reject(error));
  }
}

/**
 * Resolves after the commit. Answers that arrive while a statement is in flight share the next
 * one, so a quiz occupies one connection per node however many players answer or wait for its lock.
 */
export function writeAnswer(db: Database, quizId: string, answer: Answer): Promise<WriteResult> {
  const queues = queuesByDatabase.get(db) ?? new Map<string, QueuedAnswer[]>();
  queuesByDatabase.set(db, queues);

  async function drainQueue(queue: QueuedAnswer[]): Promise<void> {
    queues.set(quizId, queue);
    while (queue.length > 0) await writeBatch(db, quizId, takeBatch(queue));
    queues.delete(quizId);
  }

  return new Promise((resolve, reject) => {
    const queue = queues.get(quizId);
    if (queue) queue.push({ answer, resolve, reject });
    else void drainQueue([{ answer, resolve, reject }]);
  });
}
