import type { AppContext } from '../../../context.js';
import { quizEvents } from '../../../db/schema/quizzes.js';
import { AppError } from '../../../http/errors.js';
import { enqueueJob } from '../../../jobs/job.js';
import { recordAuditEntry } from '../../audit/service.js';
import { resolveDisputes } from '../disputes.js';
import { publishQuizSettled } from '../events.js';
import { announceQuizJob } from '../jobs.js';
import { finalizeAnswers } from '../lock.js';
import { assertOptionIndex, assertQuizStatus, runQuizTransaction, updateQuizRow } from '../rows.js';
import { getQuizStatus, type QuizRow } from '../rules.js';
import { scheduleScoring } from '../scoring.js';
import type { CorrectionInput, SettlementInput } from './schemas.js';

const AUDIT_ACTIONS = { settled: 'quiz.settle', corrected: 'quiz.correct', voided: 'quiz.void' };

interface Decision {
  kind: keyof typeof AUDIT_ACTIONS;
  staffId: string;
  /** Absent for a void. */
  result?: SettlementInput;
  reason?: string;
}

/** A correction concerns those who lose or gain points; anything else concerns every player. */
function listAffectedChoices(quiz: QuizRow, { kind, result }: Decision): number[] {
  const choices = [...quiz.options.keys()];
  if (kind !== 'corrected') return choices;
  return choices.filter(
    (choice) => choice === quiz.correctIndex || choice === result?.correctIndex,
  );
}

/** Stores and broadcasts the result. The work that grows with the number of players runs in jobs. */
async function applyDecision(context: AppContext, quiz: QuizRow, decision: Decision) {
  const { kind, result, reason } = decision;
  const correctIndex = result?.correctIndex ?? null;
  if (correctIndex !== null) assertOptionIndex(quiz, correctIndex);
  await finalizeAnswers(context, quiz);
  const decidedQuiz = await updateQuizRow(context, quiz.id, {
    state: result ? 'settled' : 'void',
    correctIndex,
    resultSummary: result?.summary ?? null,
    sourceName: result?.sourceName ?? null,
    sourceUrl: result?.sourceUrl ?? null,
  });
  const indexes = { correctIndex, previousIndex: quiz.correctIndex };
  await context.db.insert(quizEvents).values({
    ...indexes,
    quizId: quiz.id,
    kind,
    reason,
    sourceName: result?.sourceName,
    unnotifiedChoices: listAffectedChoices(quiz, decision),
  });
  if (reason !== undefined) await resolveDisputes(context, quiz, 'accepted', reason);
  await scheduleScoring(context, decidedQuiz);
  await recordAuditEntry(context, {
    actorId: decision.staffId,
    action: AUDIT_ACTIONS[kind],
    targetId: quiz.id,
    details: indexes,
  });
  publishQuizSettled(context, decidedQuiz);
}

/** Settling again with the same option changes nothing. */
export function settleQuiz(
  context: AppContext,
  staffId: string,
  quizId: string,
  result: SettlementInput,
): Promise<void> {
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    if (quiz.correctIndex === result.correctIndex) return;
    if (quiz.state === 'settled') {
      throw new AppError(
        409,
        'quiz_already_settled',
        `Quiz ${quizId} is settled with correctIndex ${quiz.correctIndex}`,
      );
    }
    assertQuizStatus(quiz, ['locked']);
    await applyDecision(context, quiz, { kind: 'settled', staffId, result });
  });
}

export function correctQuiz(
  context: AppContext,
  staffId: string,
  quizId: string,
  { reason, ...result }: CorrectionInput,
): Promise<void> {
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    assertQuizStatus(quiz, ['settled', 'void']);
    if (quiz.correctIndex === result.correctIndex) return;
    await applyDecision(context, quiz, { kind: 'corrected', staffId, result, reason });
  });
}

export function voidQuiz(
  context: AppContext,
  staffId: string,
  quizId: string,
  reason: string,
): Promise<void> {
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    if (quiz.state === 'void') return;
    assertQuizStatus(quiz, ['open', 'locked', 'settled']);
    if (getQuizStatus(quiz) === 'open') {
      await updateQuizRow(context, quizId, { closesAt: new Date() });
      await enqueueJob(context, announceQuizJob, { quizId }, { key: quizId });
    }
    await applyDecision(context, quiz, { kind: 'voided', staffId, reason });
  });
}
