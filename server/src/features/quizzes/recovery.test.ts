import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  createLockedQuiz,
  fetchStanding,
  listNotificationTypes,
  sendSettlement,
} from '../../../test/quizzes.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff } from '../../../test/users.js';
import { notifications } from '../../db/schema/notifications.js';
import { runTransaction } from '../../db/transaction.js';
import { maintainQuizzes } from './maintenance.js';
import { PERIOD_KINDS } from './periods.js';
import { NOTIFICATION_BATCH_SIZE, notifyPlayers } from './result-notifications.js';
import { listPendingScorings, scoreQuiz } from './scoring.js';

const server = await startTestServer();
const staff = await createStaff(server);

/** The state in which a killed worker leaves the jobs that it had taken. */
function abandonJobs() {
  return server.db.execute(sql`
    update graphile_worker._private_jobs set locked_at = ${new Date()}, locked_by = 'killed-worker'`);
}

/** Terminates the connection of `operation` at the moment that it writes to `tableName`. */
async function interruptAtWrite(tableName: string, operation: () => Promise<void>) {
  await runTransaction(server.context, async ({ db }) => {
    await db.execute(sql`lock table ${sql.identifier(tableName)} in share mode`);
    const failure = expect(operation()).rejects.toThrow();
    const terminateWriter = sql`
      select pg_terminate_backend(pid) from pg_locks
      where not granted and relation = ${tableName}::regclass
        and database = (select oid from pg_database where datname = current_database())`;
    await vi.waitUntil(async () => (await db.execute(terminateWriter)).rowCount, {
      timeout: 10_000,
    });
    await failure;
  });
}

async function resumeJobs() {
  await maintainQuizzes(server.context);
  await server.runJobs();
}

describe('an interrupted settlement', () => {
  it('awards points exactly once after a crash between the scores and the commit', async () => {
    const fan = await createFan(server);
    const quizId = await createLockedQuiz(server, [[fan, 0]]);
    await sendSettlement(staff, quizId, 0).expect(204);
    await abandonJobs();
    await scoreQuiz(server.context, { quizId, periodKey: 'all_time' });
    for (const scoring of await listPendingScorings(server.context, quizId)) {
      await interruptAtWrite('quiz_scorings', () => scoreQuiz(server.context, scoring));
    }
    expect((await fetchStanding(fan, { period: 'week' })).me).toBeNull();

    await resumeJobs();
    // The abandoned jobs run too, once their locks expire.
    await server.db.execute(
      sql`select graphile_worker.force_unlock_workers(array['killed-worker'])`,
    );
    await server.runJobs();

    for (const period of PERIOD_KINDS) {
      expect(await fetchStanding(fan, { period })).toMatchObject({
        playerCount: 1,
        me: { points: 10 },
      });
    }
    expect(await listNotificationTypes(fan)).toEqual(['quizzes.won']);
  });

  it('notifies every player exactly once after a crash between two batches', async () => {
    const playerCount = NOTIFICATION_BATCH_SIZE + 10;
    const quizId = await createLockedQuiz(server);
    await server.db.execute(sql`
      with players as (
        insert into users (created_at) select ${new Date()} from generate_series(1, ${playerCount})
        returning id
      )
      insert into quiz_answers (user_id, quiz_id, choice, answered_at)
      select id, ${quizId}, 0, ${new Date()} from players`);
    await sendSettlement(staff, quizId, 0).expect(204);
    for (const scoring of await listPendingScorings(server.context, quizId)) {
      await scoreQuiz(server.context, scoring);
    }
    await notifyPlayers(server.context, { quizId });
    await interruptAtWrite('quiz_events', () => notifyPlayers(server.context, { quizId }));
    await abandonJobs();

    await resumeJobs();

    const rows = await server.db
      .select({ userId: notifications.userId })
      .from(notifications)
      .where(eq(notifications.path, `/quizzes/${quizId}`));
    expect(rows).toHaveLength(playerCount);
    expect(new Set(rows.map((row) => row.userId)).size).toBe(playerCount);
  });
});
