import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { textTerms, type TermKind } from '../../db/schema/text-check.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { MINUTE_MS } from '../../lib/time.js';
import { recordAuditEntry } from '../audit/service.js';
import { selectUserSummary } from '../users/summary.js';
import type { TextCheckSettings } from './check-text.js';
import { foldCharacters } from './fold-characters.js';
import { normalizeText } from './normalize.js';
import { compilePhrases } from './rules/pattern.js';

const TERMS_CHANGED_TOPIC = 'text_terms_changed';
const MIN_TERM_LENGTH = 2;

/** Keyed by pool, which identifies the node. The expiry bounds the effect of a lost message. */
const settingsCache = new LRUCache<AppContext['pool'], TextCheckSettings, AppContext>({
  max: 16,
  ttl: MINUTE_MS,
  ignoreFetchAbort: true,
  fetchMethod: (_pool, _staleValue, { context }) => loadSettings(context),
});

async function loadSettings(context: AppContext): Promise<TextCheckSettings> {
  const rows = await context.db.select().from(textTerms);
  const compileTerms = (kind: TermKind) => {
    const phrases = rows.filter((row) => row.kind === kind).map((row) => row.normalizedText);
    return phrases.length > 0 ? compilePhrases(phrases) : undefined;
  };
  return {
    blockedTerms: compileTerms('blocked'),
    allowedTerms: compileTerms('allowed'),
    ownHostname: new URL(context.config.PUBLIC_URL).hostname,
  };
}

export function getTextCheckSettings(context: AppContext): Promise<TextCheckSettings> {
  return settingsCache.forceFetch(context.pool, { context });
}

/** Drops this node's cached terms when any node changes them. Returns the unsubscribe function. */
export function subscribeToTermChanges(context: AppContext): () => void {
  return context.eventBus.subscribe((message) => {
    const isChange = message.kind === 'internal' && message.topic === TERMS_CHANGED_TOPIC;
    if (isChange || message.kind === 'resynchronize') settingsCache.delete(context.pool);
  });
}

async function recordTermChange(
  context: AppContext,
  staffId: string,
  action: string,
  term: { id: string; kind: TermKind },
) {
  await recordAuditEntry(context, {
    actorId: staffId,
    action,
    targetId: term.id,
    details: { kind: term.kind },
  });
  context.eventBus.publish({ kind: 'internal', topic: TERMS_CHANGED_TOPIC, payload: null });
}

/** Letters, digits and spaces only, so that a term has no meaning as a regular expression. */
function normalizeTerm(text: string): string {
  const [{ text: normalizedText }] = normalizeText(foldCharacters(text));
  const term = normalizedText.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  if (term.length < MIN_TERM_LENGTH) {
    throw new AppError(
      400,
      'term_too_short',
      `text has fewer than ${MIN_TERM_LENGTH} letters or digits`,
    );
  }
  return term;
}

export async function listTerms(context: AppContext, query: PageQuery & { kind: TermKind }) {
  const keyset = buildKeyset(query, textTerms.createdAt, textTerms.id);
  const { id, kind, text, createdAt } = textTerms;
  const rows = await context.db
    .select({ id, kind, text, createdAt, author: selectUserSummary(textTerms.authorId) })
    .from(textTerms)
    .where(and(eq(kind, query.kind), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.createdAt);
}

/** Saving a term that exists moves it to the list of `kind`. */
export async function saveTerm(
  context: AppContext,
  staffId: string,
  input: { kind: TermKind; text: string },
): Promise<void> {
  const values = {
    ...input,
    normalizedText: normalizeTerm(input.text),
    authorId: staffId,
    createdAt: new Date(),
  };
  await runTransaction(context, async (context) => {
    const [term] = await context.db
      .insert(textTerms)
      .values(values)
      .onConflictDoUpdate({ target: textTerms.normalizedText, set: values })
      .returning();
    await recordTermChange(context, staffId, 'term.save', requireFound(term, 'Upserted term'));
  });
}

export async function deleteTerm(
  context: AppContext,
  staffId: string,
  termId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const [term] = await context.db.delete(textTerms).where(eq(textTerms.id, termId)).returning();
    if (term) await recordTermChange(context, staffId, 'term.delete', term);
  });
}
